import { log } from '../support/log';

const { warn } = console;

beforeEach(() => {
  log.length = 0;
  console.warn = (...parts) =>
    /^\[[\w.]+\] \w+:/.test(parts[0])
      ? log.push(parts.join(' '))
      : warn(...parts);
});
