const { mkdir, writeFile } = require('node:fs/promises');
const { dirname, join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Writes a file of the app's own under android/app/src. */
const withAndroidFile = (config, { path, contents }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, 'app/src', path);
      await mkdir(dirname(file), { recursive: true });
      await writeFile(file, contents);
      return mod;
    },
  ]);

module.exports = withAndroidFile;
