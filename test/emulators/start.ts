import { execFile } from 'node:child_process';
import { cp, mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { ROOT, scratch } from '../../dev/stack/paths';
import { LOOPBACK, PROJECT_ID, type Ports } from '../../dev/stack/ports';
import { startProgram, type Cleanup } from '../../dev/stack/program';

type Values = Record<string, string>;

interface Options {
  ports: Ports;
  /** For Auth and Functions, which the app calls. The rest always stays on loopback. */
  host?: string;
  /** Without it, Firestore runs alone. */
  functions?: { settings: Values; secrets: Values };
  onLog?: (line: string) => void;
}

function firebaseJson({ ports, host = LOOPBACK }: Options) {
  const local = (port: number) => ({ host: LOOPBACK, port });
  return {
    functions: { source: 'functions', runtime: 'nodejs22' },
    firestore: { rules: 'firestore.rules' },
    emulators: {
      auth: { host, port: ports.auth },
      functions: { host, port: ports.functions },
      firestore: { ...local(ports.firestore), websocketPort: ports.firestoreSocket },
      hub: local(ports.hub),
      logging: local(ports.logging),
      eventarc: local(ports.eventarc),
      tasks: local(ports.tasks),
      ui: { enabled: false },
    },
  };
}

const dotenv = (values: Values) =>
  Object.entries(values)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join('');

/** A copy with settings of its own, so that a deployment's functions/.env never reaches it. */
async function stageFunctions(
  folder: string,
  { settings, secrets }: NonNullable<Options['functions']>,
) {
  await promisify(execFile)('npm', ['run', 'bundle', '--workspace', 'functions'], { cwd: ROOT });
  for (const name of ['build', 'package.json']) {
    await cp(path.join(ROOT, 'functions', name), path.join(folder, name), { recursive: true });
  }
  await symlink(path.join(ROOT, 'functions/node_modules'), path.join(folder, 'node_modules'));
  await writeFile(path.join(folder, '.env.local'), dotenv(settings));
  await writeFile(path.join(folder, '.secret.local'), dotenv(secrets), { mode: 0o600 });
}

/** Starts the emulators with no data, in a folder that is removed when they stop. */
export async function startEmulators(options: Options, cleanup: Cleanup) {
  const folder = scratch(`emulators-${options.ports.app}`);
  const remove = () => rm(folder, { recursive: true, force: true });
  await remove();
  await mkdir(folder, { recursive: true });
  cleanup.add(remove);
  await writeFile(path.join(folder, 'firebase.json'), JSON.stringify(firebaseJson(options)));
  await cp(path.join(ROOT, 'firestore.rules'), path.join(folder, 'firestore.rules'));
  if (options.functions) await stageFunctions(path.join(folder, 'functions'), options.functions);

  const only = options.functions ? 'auth,firestore,functions' : 'firestore';
  return startProgram(
    {
      name: 'The Firebase emulators',
      command: ['firebase', 'emulators:start', '--only', only, '--project', PROJECT_ID],
      cwd: folder,
      env: {
        // Without these, the tools look for a newer SDK and for a cloud metadata server.
        npm_config_offline: 'true',
        METADATA_SERVER_DETECTION: 'none',
        // Lists the functions through a file, where the default opens a port on every interface.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
      ready: /All emulators ready/,
      onLine: options.onLog,
    },
    cleanup,
  );
}
