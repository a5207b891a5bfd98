import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useOwnLogs } from '@/lib/logs/hooks';
import { isEditable, type OwnLog } from '@/lib/logs/ownLog';
import { editLog } from '@/lib/logs/ownLogs';
import { useRuntime } from '@/lib/runtimeContext';

import { LogEditor } from './LogEditor';

/** Keeps the log as it was on opening, so a sync in the background cannot take typed text away. */
function Opened(props: { log: OwnLog | undefined }) {
  const { db } = useRuntime();
  const [log] = useState(props.log);
  if (!log || !isEditable(log)) return <NotFoundScreen title="There is no such draft to edit" />;
  return (
    <LogEditor
      title="Edit log"
      subject={log}
      initial={log}
      save={(entry) => editLog(db, log.id, entry)}
    />
  );
}

export function EditLogScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const logs = useOwnLogs();
  return logs && <Opened key={id} log={logs.find((log) => log.id === id)} />;
}
