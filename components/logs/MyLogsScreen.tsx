import { router } from 'expo-router';
import { FlatList, StyleSheet } from 'react-native';

import { Button, Screen, Signpost, useAttempt } from '@/components/ui';
import { useOwnLogs } from '@/lib/logs/hooks';
import { isUnsent, type OwnLog } from '@/lib/logs/ownLog';
import { editLog } from '@/lib/logs/ownLogs';
import { useOnline } from '@/lib/portal/useOnline';
import { useRuntime } from '@/lib/runtimeContext';
import { useSession } from '@/lib/session/useSession';
import { SPACE } from '@/lib/theme';

import { OwnLogCard } from './OwnLogCard';
import { SyncStatus } from './SyncStatus';
import { useSync } from './useSync';

export function MyLogsScreen() {
  const { db } = useRuntime();
  const attempt = useAttempt();
  const logs = useOwnLogs();
  const sync = useSync();
  const isSignedIn = useSession().status === 'signedIn';
  const canSend = useOnline() && isSignedIn;
  if (!logs) return null;

  if (logs.length === 0) {
    return (
      <Screen title="My logs">
        <Signpost
          icon="reader-outline"
          title="No logs yet"
          body="Open a cache, then Logs, then Add log. What you write waits here until you send it."
          actions={[{ label: 'Back to caches', onPress: () => router.dismissTo('/') }]}
        />
      </Screen>
    );
  }

  const waiting = logs.filter(isUnsent);
  const sent = logs.filter((log) => !isUnsent(log)).reverse();

  async function sendWithoutRecommendation(log: OwnLog) {
    await editLog(db, log.id, { ...log, recommend: false });
    sync.send([log]);
  }

  const footer = (
    <>
      <SyncStatus sync={sync} hasWaiting={waiting.length > 0} />
      <Button
        kind="main"
        label="Sync all"
        icon="cloud-upload-outline"
        disabled={!canSend || waiting.length === 0}
        busy={sync.isRunning}
        onPress={() => sync.send(waiting)}
      />
    </>
  );

  return (
    <Screen
      title="My logs"
      subtitle={waiting.length > 0 ? `${waiting.length} waiting` : 'Nothing is waiting'}
      scrolls={false}
      footer={footer}
    >
      <FlatList
        data={[...waiting, ...sent]}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <OwnLogCard
            log={item}
            namesCache
            withoutRecommendation={{
              disabled: !canSend || sync.isRunning,
              onPress: () => attempt(() => sendWithoutRecommendation(item)),
            }}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.xs },
});
