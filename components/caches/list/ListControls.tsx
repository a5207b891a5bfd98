import { memo } from 'react';
import { useStore } from 'zustand';

import { useLocationHelp } from '@/components/compass/useLocationHelp';
import { useChangeSettings } from '@/components/settings/useChangeSettings';
import { Chip, Column, FilterField, Line, Notice } from '@/components/ui';
import type { PositionStore } from '@/lib/navigation/positionFeed';
import { useSetting } from '@/lib/settings/useSetting';
import { SPACE } from '@/lib/theme';

interface Props {
  filter: string;
  onFilter: (text: string) => void;
  position: PositionStore;
}

export const ListControls = memo(function ListControls({ filter, onFilter, position }: Props) {
  const change = useChangeSettings();
  const hideFound = useSetting('hideFound');
  const sortBy = useSetting('sortBy');
  const otherSort = sortBy === 'name' ? 'distance' : 'name';
  const help = useLocationHelp(useStore(position, (state) => state.access));
  return (
    <Column gap="sm" style={{ paddingBottom: SPACE.md }}>
      <FilterField label="Filter by name or code" value={filter} onChange={onFilter} />
      <Line wrap>
        <Chip
          label={`By ${sortBy}`}
          spokenLabel={`By ${sortBy}. Sort by ${otherSort}`}
          icon="swap-vertical"
          onPress={() => change({ sortBy: otherSort })}
        />
        <Chip
          role="switch"
          label="Hide found"
          icon="eye-off-outline"
          checked={hideFound}
          onPress={() => change({ hideFound: !hideFound })}
        />
      </Line>
      {help && <Notice tone="warning" icon="location-outline" {...help} />}
    </Column>
  );
});
