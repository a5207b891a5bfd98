import { router } from 'expo-router';

import {
  goBack,
  IconButton,
  ListRow,
  Rows,
  useAsk,
  useAttempt,
  type IconName,
} from '@/components/ui';
import { isManual } from '@/lib/caches/cache';
import { markFound } from '@/lib/caches/marks';
import { useOnline } from '@/lib/portal/useOnline';
import { useRuntime } from '@/lib/runtimeContext';
import type { ColorName } from '@/lib/theme';

import { useDeleteCache } from '../useDeleteCache';
import type { CacheProps } from '../withCache';

interface Item {
  label: string;
  icon: IconName;
  run: () => void;
  /** Why it cannot be chosen now. */
  obstacle?: string | false;
  color?: ColorName;
}

export function CacheMenu({ cache, onRefresh }: CacheProps & { onRefresh: () => void }) {
  const { db } = useRuntime();
  const ask = useAsk();
  const attempt = useAttempt();
  const askToDelete = useDeleteCache();
  const isOnline = useOnline();
  const open = (screen: string) => () => router.navigate(`/cache/${cache.code}/${screen}`);

  const ofSource: Item[] = isManual(cache)
    ? [{ label: 'Edit', icon: 'create-outline', run: open('edit') }]
    : [
        { label: 'Logs', icon: 'chatbubbles-outline', run: open('logs') },
        {
          label: 'Refresh',
          icon: 'refresh',
          run: onRefresh,
          obstacle: !isOnline && 'Needs a connection',
        },
      ];
  const items: Item[] = [
    { label: 'Navigate', icon: 'navigate-outline', run: open('compass') },
    {
      label: cache.isFound ? 'Mark not found' : 'Mark found',
      icon: cache.isFound ? 'close-circle-outline' : 'checkmark-circle-outline',
      obstacle: cache.isFoundOnPortal && 'Your find is logged on the portal',
      run: () => attempt(() => markFound(db, cache.code, !cache.isFound)),
    },
    ...ofSource,
    {
      label: 'Delete',
      icon: 'trash-outline',
      color: 'errorInk',
      run: () => askToDelete(cache, goBack),
    },
  ];

  async function showMenu() {
    const chosen = await ask<Item>(cache.name, (answer) => (
      <Rows>
        {items.map((item) => (
          <ListRow
            key={item.label}
            label={item.label}
            icon={item.icon}
            color={item.color}
            detail={item.obstacle || undefined}
            disabled={Boolean(item.obstacle)}
            onPress={() => answer(item)}
          />
        ))}
      </Rows>
    ));
    chosen?.run();
  }

  return <IconButton label="Menu" icon="ellipsis-horizontal" onPress={() => void showMenu()} />;
}
