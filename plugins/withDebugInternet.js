const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
const INTERNET_PERMISSION = 'android.permission.INTERNET';

async function addInternetPermission(manifestPath) {
  const androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  AndroidConfig.Permissions.removePermissions(androidManifest, [INTERNET_PERMISSION]);
  androidManifest.manifest['uses-permission'].push({
    $: { 'android:name': INTERNET_PERMISSION, 'tools:node': 'replace' },
  });
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, androidManifest);
}

/** The main manifest blocks INTERNET. Debug builds need it to reach Metro, and their manifests take priority. */
module.exports = function withDebugInternet(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app', 'src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addInternetPermission(path.join(sourceDirectory, buildType, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);
};
