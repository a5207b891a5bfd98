import { Redirect, router } from 'expo-router';

import type { CacheProps } from '@/components/caches/withCache';
import { Button, Screen, Section } from '@/components/ui';
import { isManual } from '@/lib/caches/cache';
import { useOwnLogs } from '@/lib/logs/hooks';

import { MyLogsButton } from './MyLogsButton';
import { OwnLogCard } from './OwnLogCard';
import { PortalLogs } from './PortalLogs';

export function CacheLogsScreen({ cache }: CacheProps) {
  const { code } = cache;
  const own = useOwnLogs()?.filter((log) => log.cacheCode === code) ?? [];
  if (isManual(cache)) return <Redirect href={`/cache/${code}`} />;
  return (
    <Screen
      title="Logs"
      subtitle={cache.name}
      actions={<MyLogsButton />}
      footer={
        <Button
          kind="main"
          label="Add log"
          icon="create-outline"
          onPress={() => router.navigate(`/cache/${code}/new-log`)}
        />
      }
    >
      {own.length > 0 && (
        <Section title="Your logs">
          {own.reverse().map((log) => (
            <OwnLogCard key={log.id} log={log} />
          ))}
        </Section>
      )}
      <PortalLogs cache={cache} />
    </Screen>
  );
}
