// Runs before `npm start` and `npm test`, so it may import nothing from npm.
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

if (!existsSync('node_modules/.package-lock.json')) {
  // `npm pack` leaves the lockfile out.
  const command = existsSync('package-lock.json') ? 'ci' : 'install';
  execSync(`npm ${command} --include=dev`, { stdio: 'inherit' });
}
