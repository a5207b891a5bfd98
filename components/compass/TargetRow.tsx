import type { ReactNode } from 'react';

import { ListRow, Text, type IconName } from '@/components/ui';
import { LISTED_TARGET, type Target } from '@/lib/caches/targets';
import { formatCoordinates } from '@/lib/geo';
import { useSetting } from '@/lib/settings/useSetting';

const ICONS = new Map<string, IconName>([
  [LISTED_TARGET, 'location-outline'],
  ['solved', 'extension-puzzle-outline'],
  ['parking', 'car-outline'],
  ['final', 'trophy-outline'],
]);

/** Leaves the space between latitude and longitude as the only line break opportunity. */
const preventAxisWrap = (coordinates: string) => coordinates.replace(/([NSEW°']) /g, '$1\u00A0');

interface Props {
  target: Target;
  end?: ReactNode;
  onPress: () => void;
}

export function TargetRow({ target: { label, description, point, type }, end, onPress }: Props) {
  const format = useSetting('coordFormat');
  return (
    <ListRow
      label={label}
      detail={description}
      icon={point ? (ICONS.get(type) ?? 'flag-outline') : 'eye-off-outline'}
      end={end}
      onPress={point ? onPress : undefined}
    >
      <Text variant="meta" color="inkFaint" mono={point !== null} maxFontSizeMultiplier={1.2}>
        {point ? preventAxisWrap(formatCoordinates(point, format)) : 'Coordinates hidden'}
      </Text>
    </ListRow>
  );
}
