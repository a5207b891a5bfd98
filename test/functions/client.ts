import { FUNCTIONS_REGION } from '../../contract/calls';
import { answerConsent } from '../../dev/portal/consent';
import { scratch } from '../../dev/stack/paths';
import { LOOPBACK, PROJECT_ID, testPorts } from '../../dev/stack/ports';

const ports = testPorts();

export const LOG_FILE = scratch(`functions-${ports.app}.log`);
export const callbackUrl = `http://localhost:${ports.app}/oauth`;

function post(url, body, headers) {
  const init = { method: 'POST', body: JSON.stringify(body) };
  return fetch(url, { ...init, headers: { 'Content-Type': 'application/json', ...headers } });
}

export const getFunctionUrl = (name) =>
  `http://${LOOPBACK}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`;

/** Calls the functions over plain HTTP, so that a test sees what crosses the wire. */
export function callerWith(idToken) {
  return async (name, data = {}) => {
    const url = getFunctionUrl(name);
    const response = await post(url, { data }, idToken && { Authorization: `Bearer ${idToken}` });
    const { result, error } = await response.json();
    const { status, headers } = response;
    return { result, error, headers, verdict: [status, error?.details?.kind] };
  };
}

async function authenticate(method, body) {
  const url = `http://${LOOPBACK}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=any`;
  const { idToken } = await (await post(url, { ...body, returnSecureToken: true })).json();
  const claims = JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url').toString());
  return { idToken, claims, uid: claims.sub, call: callerWith(idToken) };
}

export const newGuest = () => authenticate('signUp');

/** Goes as far as the portal's answer, and gives the input for `finishSignIn`. */
export async function consent(guest, user) {
  const { result } = await guest.call('beginSignIn', { callbackUrl });
  const { searchParams } = await answerConsent(result.authorizeUrl, user);
  return {
    requestToken: searchParams.get('oauth_token'),
    verifier: searchParams.get('oauth_verifier'),
  };
}

export async function signInAs(user) {
  const guest = await newGuest();
  const { result } = await guest.call('finishSignIn', await consent(guest, user));
  return {
    ...(await authenticate('signInWithCustomToken', { token: result.customToken })),
    guest,
    signIn: result,
  };
}
