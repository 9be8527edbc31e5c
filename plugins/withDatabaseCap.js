const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage stops at 6 MB on Android, which a few years of entries would fill. */
const withDatabaseCap = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return mod;
  });

module.exports = withDatabaseCap;
