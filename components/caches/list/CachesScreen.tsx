import { router } from 'expo-router';

import { TabScreen } from '@/components/shell/TabScreen';
import { IconButton } from '@/components/ui';
import { useCacheSummaries } from '@/lib/caches/hooks';

import { NoCaches } from '../NoCaches';
import { CacheList } from './CacheList';

const addManualCache = () => router.navigate('/new-cache');

export function CachesScreen() {
  const caches = useCacheSummaries();
  const isEmpty = caches?.length === 0;
  return (
    <TabScreen
      title="Caches"
      scrolls={isEmpty}
      actions={<IconButton label="Add a manual cache" icon="add" onPress={addManualCache} />}
    >
      {isEmpty ? <NoCaches /> : caches && <CacheList caches={caches} />}
    </TabScreen>
  );
}
