import { View } from 'react-native';

import { EXAMPLE_POINT } from '@/components/caches/CoordinatesField';
import { Icon, ListRow, Rows, Text } from '@/components/ui';
import { COORDINATE_FORMATS, formatCoordinates } from '@/lib/geo';
import { useSetting } from '@/lib/settings/useSetting';

import { useChangeSettings } from './useChangeSettings';

const LABELS = {
  ddm: 'Degrees and minutes',
  dd: 'Decimal degrees',
  dms: 'Degrees, minutes, seconds',
};

export function FormatChoice() {
  const change = useChangeSettings();
  const chosen = useSetting('coordFormat');
  return (
    <View role="radiogroup" aria-label="Coordinate format">
      <Rows>
        {COORDINATE_FORMATS.map((format) => (
          <ListRow
            key={format}
            role="radio"
            aria-checked={format === chosen}
            label={LABELS[format]}
            end={
              format === chosen ? (
                <Icon name="radio-button-on" size={24} color="accentInk" />
              ) : (
                <Icon name="radio-button-off" size={24} color="edge" />
              )
            }
            onPress={() => change({ coordFormat: format })}
          >
            <Text variant="meta" color="inkSoft" mono>
              {formatCoordinates(EXAMPLE_POINT, format)}
            </Text>
          </ListRow>
        ))}
      </Rows>
    </View>
  );
}
