import { useState } from 'react';

import { ListRow, Notice, Rows, useAttempt, useConfirm } from '@/components/ui';
import { useOwnLogs } from '@/lib/logs/hooks';
import { isUnsent, type OwnLog } from '@/lib/logs/ownLog';
import { useRuntime } from '@/lib/runtimeContext';
import { clearAllData } from '@/lib/settings/clearAllData';
import { plural } from '@/lib/text/format';

const MOST_NAMED = 5;

function warning(unsent: OwnLog[]): string {
  const all =
    'Every cache, image, note, log and setting will be removed from this phone, and you will be signed out.';
  if (unsent.length === 0) return all;
  const names = unsent.slice(0, MOST_NAMED).map((log) => log.cacheName);
  const others = unsent.length > MOST_NAMED ? ' and others' : '';
  return `${all}\n\n${plural(unsent.length, 'unsent log')} will be lost: ${names.join(', ')}${others}.`;
}

export function ClearDataRow({ onCleared }: { onCleared: () => void }) {
  const runtime = useRuntime();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const unsent = useOwnLogs()?.filter(isUnsent) ?? [];
  const [isDone, setDone] = useState(false);

  async function clear() {
    const question = { title: 'Clear all data?', body: warning(unsent), yes: 'Clear everything' };
    if (!(await confirm(question))) return;
    await clearAllData(runtime);
    setDone(true);
    onCleared();
  }

  return (
    <>
      <Rows>
        <ListRow
          label="Clear all data"
          icon="trash-outline"
          color="errorInk"
          onPress={() => attempt(clear)}
        />
      </Rows>
      {isDone && (
        <Notice tone="accent" title="All data was cleared" onDismiss={() => setDone(false)} />
      )}
    </>
  );
}
