import { ActivityIndicator, StyleSheet } from 'react-native';

import { HEIGHT, RADIUS, SPACE, usePalette, type ColorName } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

type Look = Record<'fill' | 'outline' | 'ink', ColorName>;

const LOOKS = {
  /** The one main action of a screen. */
  main: { fill: 'accent', outline: 'accent', ink: 'onAccent' },
  plain: { fill: 'card', outline: 'line', ink: 'ink' },
  soft: { fill: 'accentWash', outline: 'accentWash', ink: 'accentInk' },
  danger: { fill: 'errorWash', outline: 'errorWash', ink: 'errorInk' },
} satisfies Record<string, Look>;

const DISABLED: Look = { fill: 'well', outline: 'well', ink: 'inkFaint' };

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
}

interface Props extends Action {
  kind?: keyof typeof LOOKS;
  /** Shares a line's spare room with its neighbours. */
  grow?: boolean;
}

export function Button({ label, onPress, icon, disabled, busy, kind = 'plain', grow }: Props) {
  const colors = usePalette();
  const { fill, outline, ink } = disabled ? DISABLED : LOOKS[kind];
  return (
    <Touch
      label={label}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[outline] },
        kind === 'main' && styles.main,
        grow && styles.grow,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant={kind === 'main' ? 'strong' : 'label'} color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'stretch',
    gap: SPACE.sm,
    minHeight: HEIGHT.control,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  main: { minHeight: HEIGHT.main, paddingHorizontal: SPACE.lg },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
});
