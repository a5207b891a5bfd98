import { useIsMutating, useMutation } from '@tanstack/react-query';

import { Button, Text, useAsk } from '@/components/ui';
import { isByAnother, type OwnLog } from '@/lib/logs/ownLog';
import { useRuntime } from '@/lib/runtimeContext';
import { useSession } from '@/lib/session/useSession';
import { plural } from '@/lib/text/format';

const mutationKey = ['sync'];

/** Sends logs, asking first about any that another account wrote. */
export function useSync() {
  const { sendLogs } = useRuntime();
  const { account } = useSession();
  const ask = useAsk();

  function choose(logs: OwnLog[]) {
    const foreign = logs.filter((log) => isByAnother(log, account?.id));
    if (foreign.length === 0) return logs;
    const own = logs.filter((log) => !foreign.includes(log));
    const authors = [...new Set(foreign.map((log) => log.accountName))].join(' and ');
    return ask<OwnLog[]>(`Send as ${account?.name}?`, (answer) => (
      <>
        <Text color="inkSoft">
          {authors} wrote {plural(foreign.length, 'log')} here. Anything sent now appears on the
          portal under {account?.name}’s name.
        </Text>
        <Button kind="soft" label={`Send all as ${account?.name}`} onPress={() => answer(logs)} />
        {own.length > 0 && <Button label="Send only my own" onPress={() => answer(own)} />}
        <Button label="Cancel" onPress={answer} />
      </>
    ));
  }

  const { mutate, data, error, reset } = useMutation({
    mutationKey,
    mutationFn: async (logs: OwnLog[]) => {
      const chosen = await choose(logs);
      return chosen && sendLogs(chosen.map((log) => log.id));
    },
  });
  return {
    send: mutate,
    isRunning: useIsMutating({ mutationKey }) > 0,
    result: data,
    error,
    dismiss: reset,
  };
}
