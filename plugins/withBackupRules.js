const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidFile = require('./withAndroidFile');

const RULES = 'xml/data_extraction_rules';

// RKStorage is AsyncStorage's database. The secure store stays behind, since its key cannot leave the phone.
const contents = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="."/>
    <exclude domain="file" path="."/>
    <exclude domain="database" path="."/>
    <exclude domain="sharedpref" path="."/>
    <exclude domain="external" path="."/>
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="RKStorage"/>
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup` no longer governs a direct move to a new phone. These rules do. */
const withBackupRules = (config) =>
  withAndroidManifest(
    withAndroidFile(config, { path: `main/res/${RULES}.xml`, contents }),
    (mod) => {
      const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(
        mod.modResults,
      );
      $['android:dataExtractionRules'] = `@${RULES}`;
      return mod;
    },
  );

module.exports = withBackupRules;
