import { router } from 'expo-router';

import {
  Button,
  Card,
  Column,
  Icon,
  IconButton,
  Line,
  Notice,
  Tag,
  Text,
  useAttempt,
  useConfirm,
} from '@/components/ui';
import type { Action } from '@/components/ui/Button';
import type { TagProps } from '@/components/ui/Tag';
import { LIMITS } from '@/contract/limits';
import { isEditable, logTypeLabel, type OwnLog } from '@/lib/logs/ownLog';
import { deleteLog } from '@/lib/logs/ownLogs';
import { useRuntime } from '@/lib/runtimeContext';
import { formatDay } from '@/lib/text/days';

import { OWN_LOOKS } from './logLook';

const STATES: Record<OwnLog['state'], TagProps> = {
  draft: { label: 'Draft', tone: 'warning', icon: 'time-outline' },
  sending: { label: 'Sending', icon: 'cloud-upload-outline' },
  sent: { label: 'Sent', icon: 'checkmark-done' },
  error: { label: 'Error', tone: 'error', icon: 'alert-circle-outline' },
};

const UNCONFIRMED =
  'The portal may have this log already, so it cannot be edited. Sync again to find out: it will not be posted twice.';

function deletionWarning(log: OwnLog): string {
  if (log.state === 'sent') return 'It is removed from this phone only, and stays on the portal.';
  return log.isUnconfirmed
    ? 'The portal may have it already. If so, it stays there.'
    : 'It has not been sent, so its text will be lost.';
}

interface Props {
  log: OwnLog;
  /** On a screen that holds the logs of many caches. */
  namesCache?: boolean;
  withoutRecommendation?: Omit<Action, 'label'>;
}

export function OwnLogCard({ log, namesCache, withoutRecommendation }: Props) {
  const { db } = useRuntime();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { icon, color } = OWN_LOOKS[log.type];
  const type = logTypeLabel(log.type, log.cacheType);

  async function askToDelete() {
    const question = { title: 'Delete this log?', body: deletionWarning(log), yes: 'Delete log' };
    if (await confirm(question)) await deleteLog(db, log.id);
  }

  return (
    <Card testID="own-log">
      <Line gap="md">
        <Icon name={icon} size={28} color={color} />
        <Column fill>
          <Text variant="strong" numberOfLines={2}>
            {namesCache ? log.cacheName : type}
          </Text>
          <Text variant="meta" color="inkSoft">
            {[...(namesCache ? [log.cacheCode, type] : []), formatDay(log.date)].join(' · ')}
          </Text>
        </Column>
      </Line>
      {log.text !== '' && (
        <Text variant="support" selectable numberOfLines={isEditable(log) ? 5 : undefined}>
          {log.text}
        </Text>
      )}
      {log.errorMessage !== null && (
        <Notice
          tone="error"
          title={log.errorMessage}
          body={log.isUnconfirmed ? UNCONFIRMED : undefined}
        >
          {log.recommendationRefused && withoutRecommendation && (
            <Button label="Send without recommendation" {...withoutRecommendation} />
          )}
        </Notice>
      )}
      {log.portalWarning !== null && (
        <Notice tone="neutral" title="The portal posted this log" body={log.portalWarning} />
      )}
      <Line>
        <Line wrap fill>
          <Tag {...STATES[log.state]} />
          {log.rating !== null && (
            <Tag icon="star" label={`${log.rating} of ${LIMITS.rating.max}`} />
          )}
          {log.recommend && <Tag icon="ribbon-outline" label="Recommended" />}
        </Line>
        {isEditable(log) && (
          <IconButton
            label={`Edit log for ${log.cacheName}`}
            icon="create-outline"
            onPress={() => router.navigate(`/logs/${log.id}`)}
          />
        )}
        {log.state !== 'sending' && (
          <IconButton
            label={`Delete log for ${log.cacheName}`}
            icon="trash-outline"
            onPress={() => attempt(askToDelete)}
          />
        )}
      </Line>
    </Card>
  );
}
