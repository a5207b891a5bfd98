export const CALLBACK_PATH = 'oauth';

export function isSignInCallback(url: string): boolean {
  return new RegExp(`/${CALLBACK_PATH}/?(\\?|$)`).test(url);
}
