import { View } from 'react-native';

import { HEIGHT, RADIUS, SPACE, themedStyles } from '@/lib/theme';

import type { ChoiceProps } from './Chip';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const checked = option.value === value;
        const ink = checked ? 'accentInk' : 'inkSoft';
        return (
          <Touch
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, checked && styles.checked]}
          >
            {option.icon && <Icon name={option.icon} color={ink} />}
            <Text variant="label" color={ink}>
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.well,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: HEIGHT.target,
    padding: SPACE.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.well,
  },
  checked: { backgroundColor: colors.card, borderColor: colors.accent },
}));
