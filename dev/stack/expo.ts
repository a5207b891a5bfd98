import path from 'node:path';

import { ROOT } from './paths';
import { startProgram, type Cleanup } from './program';

export const EXPO_CLI = require.resolve('expo/bin/cli');

/** Expo then needs no account and no internet, and leaves the project's files alone. */
export const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export function startMetro(
  project: string,
  args: string[],
  env: Record<string, string>,
  cleanup: Cleanup,
) {
  return startProgram(
    {
      name: 'The bundler',
      command: [process.execPath, EXPO_CLI, 'start', ...args],
      cwd: path.join(ROOT, project),
      env: { ...EXPO_ENV, ...env },
      ready: /Waiting on|Logs for your project/,
      // The address is announced once, when everything behind it is ready.
      onLine: (line) =>
        line.trim() && !/^(Waiting on|Skipping|Logs for)/.test(line) && console.log(line),
    },
    cleanup,
  );
}
