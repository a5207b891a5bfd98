import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { LOOPBACK, PROJECT_ID, testPorts } from '../../dev/stack/ports';

/** Runs a folder's tests in plain Node against the emulators, and gives the exit code. */
export async function runNodeTests(folder) {
  const ports = testPorts();
  const files = readdirSync(folder).filter((name) => name.endsWith('.test.ts'));
  const args = ['--import', 'tsx', '--test', '--test-reporter=spec', ...process.argv.slice(2)];
  const env = {
    ...process.env,
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
  const paths = files.map((name) => path.join(folder, name));
  const [code] = await once(
    spawn(process.execPath, [...args, ...paths], { env, stdio: 'inherit' }),
    'exit',
  );
  return code ?? 1;
}
