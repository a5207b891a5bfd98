import { useMutation } from '@tanstack/react-query';

import { Button, Card, Column, Icon, Line, Notice, Text } from '@/components/ui';
import { useOnline } from '@/lib/portal/useOnline';
import { useRuntime } from '@/lib/runtimeContext';
import type { SessionState } from '@/lib/session/session';
import { useSession } from '@/lib/session/useSession';
import { reasonOf } from '@/lib/text/errors';
import { plural } from '@/lib/text/format';

import { SignInButton } from './SignInButton';

function describe({ status, account }: SessionState): [title: string, detail: string] {
  if (!account)
    return [
      'Not signed in',
      'Sign in to send logs, and to get your watchlist, finds and portal notes.',
    ];
  if (status === 'expired')
    return ['Sign-in expired', `The portal no longer accepts ${account.name}’s sign-in.`];
  return [`Signed in as ${account.name}`, `${plural(account.findCount, 'find')} on the portal`];
}

export function AccountCard() {
  const state = useSession();
  const isOnline = useOnline();
  const signOut = useMutation({ mutationFn: useRuntime().session.signOut });
  const [title, detail] = describe(state);
  return (
    <Card>
      <Line gap="md">
        <Icon
          name="person-circle-outline"
          size={40}
          color={state.status === 'signedIn' ? 'accentInk' : 'inkFaint'}
        />
        <Column fill>
          <Text variant="strong">{title}</Text>
          <Text variant="support" color="inkSoft">
            {detail}
          </Text>
        </Column>
      </Line>
      {signOut.error && (
        <Notice tone="error" title="Sign-out failed" body={reasonOf(signOut.error)} />
      )}
      <SignInButton />
      {state.account && (
        <Button
          label="Sign out"
          icon="log-out-outline"
          disabled={!isOnline && state.status === 'signedIn'}
          busy={signOut.isPending}
          onPress={signOut.mutate}
        />
      )}
      {!isOnline && (
        <Text variant="meta" color="inkSoft" center>
          Signing in and out needs a connection.
        </Text>
      )}
    </Card>
  );
}
