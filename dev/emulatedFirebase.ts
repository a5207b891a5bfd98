import { connectAuthEmulator } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { Firebase } from '@/lib/portal/firebaseApp';

import { PROJECT_ID, type Ports } from './stack/ports';

/** The emulators take any key. */
export const EMULATED_PROJECT = { projectId: PROJECT_ID, apiKey: 'emulator' };

export function onEmulators(firebase: Firebase, host: string, ports: Ports): Firebase {
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}
