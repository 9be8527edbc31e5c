const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Keeps the activity, and so the writer's place, through a fold. Expo's template
 * covers a change of size or orientation, but the two screens may differ in density too.
 */
const withFolding = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $ } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const handled = new Set($['android:configChanges'].split('|'));
    $['android:configChanges'] = [...handled.add('density')].join('|');
    return mod;
  });

module.exports = withFolding;
