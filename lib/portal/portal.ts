import type { CallInput, CallName, CallOutput } from '@/contract/calls';

/** The way to the Opencaching portal. A call that fails throws a Failure. */
export interface Portal {
  call<Name extends CallName>(
    name: Name,
    input: CallInput<Name>,
    caller: { isSignedIn: boolean },
  ): Promise<CallOutput<Name>>;
  /** Becomes the user that a finished sign-in made this token for. */
  assumeIdentity(customToken: string): Promise<void>;
  /** Removes the identity from the phone. It needs no connection. */
  dropIdentity(): Promise<void>;
}
