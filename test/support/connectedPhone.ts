import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';

import { createPhone } from './phone';
import { FUNCTIONS_REGION } from '../../contract/calls';
import { EMULATED_PROJECT, onEmulators } from '../../dev/emulatedFirebase';
import { answerConsent } from '../../dev/portal/consent';
import { LOOPBACK, testPorts } from '../../dev/stack/ports';
import { createCloudPortal } from '../../lib/portal/cloudPortal';

export const CALLBACK_URL = `http://localhost:${testPorts().app}/oauth`;

/** The app's own runtime and Firebase client on the emulators, signed in if a user is given. */
export async function connectedPhone(user) {
  const appName = randomUUID();
  function startFirebase() {
    const app = initializeApp(EMULATED_PROJECT, appName);
    phone.auth = getAuth(app);
    const firebase = { auth: phone.auth, functions: getFunctions(app, FUNCTIONS_REGION) };
    return onEmulators(firebase, LOOPBACK, testPorts());
  }

  const phone = createPhone({ portal: createCloudPortal(startFirebase) });
  phone.callbackUrl = CALLBACK_URL;
  phone.authorize = async (url) => (await answerConsent(url, user)).href;
  await phone.start();
  if (user) await phone.app.session.signIn();
  return phone;
}
