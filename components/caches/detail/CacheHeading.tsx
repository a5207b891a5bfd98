import { Column, FigureTiles, Line, Tag, Text } from '@/components/ui';
import { useReadiness } from '@/lib/images/hooks';
import { READY } from '@/lib/images/readiness';
import { useCodesWithUnsentFind } from '@/lib/logs/hooks';

import { STATUS_LABELS } from '../cacheLook';
import { TypeBadge } from '../TypeBadge';
import type { CacheProps } from '../withCache';

/** A longer name is set in the condensed face. */
const LONG_NAME = 40;

export function CacheHeading({ cache }: CacheProps) {
  const readiness = useReadiness();
  const hasUnsentFind = useCodesWithUnsentFind().has(cache.code);
  const isFound = cache.isFound || hasUnsentFind;
  return (
    <Column gap="md">
      <Text
        variant={cache.name.length > LONG_NAME ? 'sheetTitle' : 'title'}
        role="heading"
        selectable
      >
        {cache.name}
      </Text>
      <Line gap="md">
        <TypeBadge type={cache.type} isFound={isFound} />
        <Column fill>
          <Text variant="strong">{cache.type}</Text>
          <Text variant="support" color="inkSoft">
            {cache.ownerName ? `by ${cache.ownerName}` : 'Added by you'}
          </Text>
        </Column>
      </Line>
      <Line wrap>
        {cache.status !== 'available' && (
          <Tag tone="error" icon="ban-outline" label={STATUS_LABELS[cache.status]} />
        )}
        {isFound && (
          <Tag tone="accent" icon="checkmark" label={hasUnsentFind ? 'Found, unsent' : 'Found'} />
        )}
        {readiness && !readiness.gaps[cache.code] && <Tag icon="checkmark-done" label={READY} />}
        {cache.requiresPassword && <Tag icon="key-outline" label="Password needed to log" />}
        {cache.isWatched && <Tag icon="bookmark-outline" label="Watched" />}
      </Line>
    </Column>
  );
}

const outOfFive = (value: number | null) => (value === null ? '–' : `${value} / 5`);

function sizeName(size: string | null): string {
  return size === 'xlarge'
    ? 'X-large'
    : (size?.replace(/^./, (first) => first.toUpperCase()) ?? '–');
}

export function CacheFigures({ cache }: CacheProps) {
  return (
    <FigureTiles
      tiles={[
        { label: 'Difficulty', value: outOfFive(cache.difficulty) },
        { label: 'Terrain', value: outOfFive(cache.terrain) },
        { label: 'Size', value: sizeName(cache.size) },
      ]}
    />
  );
}
