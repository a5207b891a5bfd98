import { HEIGHT, RADIUS, SPACE, themedStyles } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Column, Line } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  label: string;
  icon?: IconName;
  onPress: () => void;
  role?: 'button' | 'switch' | 'radio';
  checked?: boolean;
  /** For when the visible label is too short to say what a tap does. */
  spokenLabel?: string;
}

export function Chip({ label, icon, onPress, role = 'button', checked, spokenLabel }: Props) {
  const styles = useStyles();
  const ink = checked ? 'accentInk' : 'inkSoft';
  return (
    <Touch
      label={spokenLabel ?? label}
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.chip, checked && styles.checked]}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipChoice<Value extends string>(props: ChoiceProps<Value>) {
  return (
    <Column gap="sm">
      <Text variant="label">{props.label}</Text>
      <Line wrap role="radiogroup" aria-label={props.label}>
        {props.options.map(({ value, ...option }) => (
          <Chip
            key={value}
            {...option}
            role="radio"
            checked={value === props.value}
            onPress={() => props.onChange(value)}
          />
        ))}
      </Line>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: HEIGHT.target,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md + 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  label: { flexShrink: 1 },
}));
