import compression from 'compression';
import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { onCall, type CallableRequest, type Request } from 'firebase-functions/https';

import { FUNCTIONS_REGION, type CallInput, type CallName, type CallOutput } from '@/contract/calls';
import { Failure } from '@/contract/failure';
import { LIMITS } from '@/contract/limits';

import { countCall } from '../accounts/rateLimit';
import { consumerSecret } from '../config';
import { toHttpsError } from './httpsError';
import { INPUTS } from './inputs';

export interface Caller {
  uid: string;
  /** Signed in to the portal, as against anonymous. */
  isSignedIn: boolean;
  /** Aborts when the app has stopped waiting. */
  signal: AbortSignal;
}

const OPTIONS = {
  region: FUNCTIONS_REGION,
  maxInstances: 10,
  concurrency: 20,
  memory: '1GiB',
} as const;

const REFUSED_TOKEN = /^auth\/(argument-error|id-token-|invalid-id-token|user-)/;

/** The platform checks a token's signature. This also refuses one whose user is gone or disabled. */
async function identify({ auth }: CallableRequest): Promise<Caller> {
  if (!auth) throw new Failure('signInNeeded', 'The call carried no ID token.');
  try {
    const claims = await getAuth().verifyIdToken(auth.rawToken, true);
    return {
      uid: claims.uid,
      isSignedIn: 'portalAccount' in claims,
      signal: AbortSignal.timeout(LIMITS.callTimeoutMs),
    };
  } catch (error) {
    const isRefused = error instanceof FirebaseAuthError && REFUSED_TOKEN.test(error.code);
    throw isRefused ? new Failure('signInExpired') : error;
  }
}

function validate<Name extends CallName>(name: Name, data: unknown): CallInput<Name> {
  const parsed = INPUTS[name].safeParse(data ?? {});
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new Failure(
    'invalidInput',
    [issue?.path.join('.'), issue?.message].filter(Boolean).join(': '),
  );
}

const compress = compression();

/** The platform compresses nothing by itself, and listings cross a mobile link. */
function compressAnswer(request: Request): void {
  if (request.res) void compress(request, request.res, () => {});
}

/** A Cloud Function that has checked the caller, the input and the rate limit before it runs. */
export function callable<Name extends CallName>(
  name: Name,
  handle: (input: CallInput<Name>, caller: Caller) => Promise<CallOutput<Name>>,
  { signsRequests = true } = {},
) {
  return onCall({ ...OPTIONS, secrets: signsRequests ? [consumerSecret] : [] }, async (request) => {
    try {
      const caller = await identify(request);
      const input = validate(name, request.data);
      await countCall(caller.uid);
      compressAnswer(request.rawRequest);
      return await handle(input, caller);
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}
