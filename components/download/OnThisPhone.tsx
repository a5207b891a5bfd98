import {
  Button,
  Card,
  Column,
  Icon,
  Line,
  ProgressBar,
  Section,
  Text,
  useAttempt,
} from '@/components/ui';
import { refreshAll } from '@/lib/download/refreshAll';
import { useRefreshBacklog, type Download } from '@/lib/download/useDownload';
import { useReadiness } from '@/lib/images/hooks';
import { summarize } from '@/lib/images/readiness';
import { useOnline } from '@/lib/portal/useOnline';
import { useRuntime } from '@/lib/runtimeContext';
import { formatCount } from '@/lib/text/format';

import { ImageQueueRow } from './ImageQueueRow';

export function OnThisPhone({ download }: { download: Download }) {
  const { images } = useRuntime();
  const attempt = useAttempt();
  const isOnline = useOnline();
  const readiness = useReadiness();
  const backlog = useRefreshBacklog();
  if (!readiness?.caches) return null;

  const { ready, headline, lacks, canGetImages } = summarize(readiness);
  const isAllReady = ready === readiness.caches;
  return (
    <Section title="On this phone">
      <Card>
        <Line gap="md">
          <Column fill>
            <Text variant="figure">{headline}</Text>
            <Text variant="support" color="inkSoft">
              {isAllReady ? 'Everything works with no signal.' : lacks.join('\n')}
            </Text>
          </Column>
          <Icon
            name={isAllReady ? 'checkmark-done-circle' : 'warning-outline'}
            size={30}
            color={isAllReady ? 'accentInk' : 'warningInk'}
          />
        </Line>
        <ProgressBar label="Caches ready offline" done={ready} total={readiness.caches} />
        <ImageQueueRow />
        <Line wrap>
          <Button
            grow
            kind="soft"
            label="Get missing images"
            disabled={!isOnline || !canGetImages}
            onPress={() => attempt(images.getMissing)}
          />
          <Button
            grow
            label={
              backlog && !download.isRunning
                ? `Refresh the other ${formatCount(backlog)}`
                : 'Refresh all'
            }
            disabled={!isOnline || download.isRunning}
            onPress={() => download.start(refreshAll)}
          />
        </Line>
      </Card>
    </Section>
  );
}
