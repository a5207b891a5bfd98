import { useController, type Control } from 'react-hook-form';

import { CacheChoices } from '@/components/caches/CacheChoices';
import { Column, Icon, ListRow, Rows, Text, useAsk } from '@/components/ui';
import type { CacheSummary } from '@/lib/caches/cache';
import { useCacheSummaries } from '@/lib/caches/hooks';
import type { DownloadForm } from '@/lib/download/downloadForm';

export function CachePicker({ control }: { control: Control<DownloadForm> }) {
  const ask = useAsk();
  const caches = useCacheSummaries() ?? [];
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'cacheCode',
    rules: { required: 'Choose a cache to search around.' },
  });
  const selectedCache = caches.find((cache) => cache.code === value);

  async function chooseCache() {
    const cache = await ask<CacheSummary>('Search around', (answer) => (
      <CacheChoices caches={caches} onChoose={answer} />
    ));
    if (cache) onChange(cache.code);
  }

  return (
    <Column gap="xs">
      <Rows>
        <ListRow
          label={selectedCache?.name ?? 'Choose a cache'}
          detail={selectedCache?.code}
          end={<Icon name="chevron-down" color="inkSoft" />}
          onPress={() => void chooseCache()}
        />
      </Rows>
      {error && (
        <Text variant="support" color="errorInk" role="alert">
          {error.message}
        </Text>
      )}
    </Column>
  );
}
