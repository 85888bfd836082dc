const { withGradleProperties } = require('expo/config-plugins');

const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' };

/** Raises AsyncStorage's database limit on Android from 6 MB, which holds about 20,000 trades. */
module.exports = function withDatabaseSize(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [...modConfig.modResults.filter(({ key }) => key !== SIZE_PROPERTY.key), SIZE_PROPERTY];
    return modConfig;
  });
};
