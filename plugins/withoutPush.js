const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

const without =
  (...keys) =>
  (mod) => {
    for (const key of keys) delete mod.modResults[key];
    return mod;
  };

/**
 * expo-notifications and expo-widgets claim push and Live Activities whatever their
 * options say. The plugin listed first has the last word, so this one goes before both.
 */
const withoutPush = (config) =>
  withInfoPlist(
    withEntitlementsPlist(config, without('aps-environment')),
    without(
      'NSSupportsLiveActivities',
      'NSSupportsLiveActivitiesFrequentUpdates',
    ),
  );

module.exports = withoutPush;
