import { useState } from 'react';

import { FilterField, ListRow, Rows, Text } from '@/components/ui';
import type { CacheSummary } from '@/lib/caches/cache';
import { matching } from '@/lib/caches/ordering';
import { formatCount } from '@/lib/text/format';

import { typeLook } from './cacheLook';

const MOST_SHOWN = 25;

interface Props {
  caches: CacheSummary[];
  onChoose: (cache: CacheSummary) => void;
}

export function CacheChoices({ caches: all, onChoose }: Props) {
  const [filter, setFilter] = useState('');
  const caches = matching(all, filter);
  const unshown = caches.length - MOST_SHOWN;
  return (
    <>
      <FilterField label="Find a saved cache" value={filter} onChange={setFilter} />
      {caches.length > 0 && (
        <Rows>
          {caches.slice(0, MOST_SHOWN).map((cache) => (
            <ListRow
              key={cache.code}
              label={cache.name}
              detail={cache.code}
              icon={typeLook(cache.type).icon}
              onPress={() => onChoose(cache)}
            />
          ))}
        </Rows>
      )}
      <Text variant="support" color="inkSoft" center>
        {caches.length === 0 && 'No saved cache matches.'}
        {unshown > 0 && `Type a name or code to reach ${formatCount(unshown)} more.`}
      </Text>
    </>
  );
}
