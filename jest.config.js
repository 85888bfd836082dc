// The tests' expected days and times are in this zone, where the local date differs from the UTC date before 08:00.
process.env.TZ = 'Asia/Shanghai';

const UNTRANSPILED_PACKAGES = ['uuid', 'gifted-charts-core'];
const SOURCE_ALIAS = { '^@/(.*)$': '<rootDir>/src/$1' };

function createPlatformProject(platform) {
  const preset = `jest-expo/${platform}`;
  const { transformIgnorePatterns } = require(`${preset}/jest-preset`);
  return {
    displayName: platform,
    preset,
    testMatch: ['<rootDir>/test/screens/*.test.js', '<rootDir>/src/services/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpNativeMocks.js'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
    ),
    moduleNameMapper: {
      ...SOURCE_ALIAS,
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,test}/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/screens/', '<rootDir>/src/services/'],
      setupFiles: ['<rootDir>/test/setUpPropertyTests.js'],
      transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
      moduleNameMapper: SOURCE_ALIAS,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
