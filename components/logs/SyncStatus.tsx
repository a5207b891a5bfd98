import { SignInButton } from '@/components/session/SignInButton';
import { Notice } from '@/components/ui';
import { Cancelled } from '@/lib/async';
import { useOnline } from '@/lib/portal/useOnline';
import { useSession } from '@/lib/session/useSession';
import { reasonOf } from '@/lib/text/errors';
import { plural } from '@/lib/text/format';

import type { useSync } from './useSync';

interface Props {
  sync: ReturnType<typeof useSync>;
  hasWaiting: boolean;
}

/** Why logs cannot be sent now, or how the last sync ended. */
export function SyncStatus({ sync: { result, error, dismiss }, hasWaiting }: Props) {
  const { status } = useSession();
  const isOnline = useOnline();
  if (hasWaiting && !isOnline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        title="You are offline"
        body="Your logs are safe here until you have a connection."
      />
    );
  }
  if (hasWaiting && status !== 'signedIn') {
    const title =
      status === 'expired' ? 'Your portal sign-in has expired' : 'Sign in to send your logs';
    return (
      <Notice tone="warning" icon="person-circle-outline" title={title}>
        <SignInButton onSignedIn={dismiss} />
      </Notice>
    );
  }
  if (error && !(error instanceof Cancelled)) {
    return <Notice tone="error" title="Sync stopped" body={reasonOf(error)} onDismiss={dismiss} />;
  }
  if (!result) return null;
  const sent = `${plural(result.sent, 'log')} sent`;
  return result.failed > 0 ? (
    <Notice tone="warning" title={`${sent}, ${result.failed} failed`} onDismiss={dismiss} />
  ) : (
    <Notice tone="accent" title={sent} onDismiss={dismiss} />
  );
}
