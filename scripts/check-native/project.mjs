import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Each widget's name in code, and in the phone's gallery. */
export const WIDGETS = {
  MoonToday: 'Moon Today',
  NextFullMoon: 'Next Full Moon',
  MeteorShowers: 'Meteor Showers',
  UpcomingEvents: 'Upcoming Events',
};

export const readText = (...path) => readFileSync(join(...path), 'utf8');

/** What one of the expo package's commands prints. */
export const runExpo = (project, command, args) =>
  execFileSync(
    process.execPath,
    [join(ROOT, 'node_modules/expo/bin', command), ...args],
    {
      cwd: project,
      encoding: 'utf8',
      stdio: 'pipe',
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );

/** What autolinking tells CocoaPods (`apple`) or Gradle (`android`). */
export const askAutolinking = (project, command, platform) =>
  JSON.parse(
    runExpo(project, 'autolinking', [command, '-p', platform, '--json']),
  );
