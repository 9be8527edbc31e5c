const { execSync } = require('node:child_process');

/** Playwright does not search PATH. */
exports.findChromium = () =>
  execSync(
    'command -v chromium || command -v chromium-browser || command -v google-chrome',
    { encoding: 'utf8' },
  ).trim();
