import { useMutation } from '@tanstack/react-query';

import { Button, Notice } from '@/components/ui';
import { useOnline } from '@/lib/portal/useOnline';
import { useRuntime } from '@/lib/runtimeContext';
import { useSession } from '@/lib/session/useSession';
import { reasonOf } from '@/lib/text/errors';

/** Shows nothing to a user who is signed in. */
export function SignInButton({ onSignedIn }: { onSignedIn?: () => void }) {
  const { session } = useRuntime();
  const { status } = useSession();
  const isOnline = useOnline();
  const { mutate, isPending, error } = useMutation({
    mutationFn: session.signIn,
    onSuccess: () => session.store.getState().status === 'signedIn' && onSignedIn?.(),
  });
  if (status === 'signedIn') return null;
  return (
    <>
      {error && <Notice tone="error" title="Sign-in failed" body={reasonOf(error)} />}
      <Button
        label={status === 'expired' ? 'Sign in again' : 'Sign in'}
        icon="log-in-outline"
        disabled={!isOnline}
        busy={isPending}
        onPress={mutate}
      />
    </>
  );
}
