import { isSignInCallback } from '@/lib/session/callback';

/** The sign-in that is under way takes the portal's answer, so it must open no screen. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!isSignInCallback(path)) return path;
  return initial ? '/' : null;
}
