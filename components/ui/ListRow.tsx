import type { ReactNode } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';

import { HEIGHT, SPACE, usePalette, type ColorName } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

interface Props extends Pick<TouchProps, 'role' | 'aria-checked' | 'disabled'> {
  label: string;
  detail?: string;
  icon?: IconName;
  color?: ColorName;
  end?: ReactNode;
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ label, detail, icon, color, end, children, onPress, ...touch }: Props) {
  const ink = touch.disabled ? 'inkFaint' : color;
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={ink ?? 'inkSoft'} />}
      <Column fill>
        <Text variant="strong" color={ink}>
          {label}
        </Text>
        {detail ? (
          <Text variant="support" color="inkSoft">
            {detail}
          </Text>
        ) : null}
        {children}
      </Column>
      {end}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touch label={null} onPress={onPress} style={styles.row} {...touch}>
      {content}
    </Touch>
  );
}

interface SwitchProps extends Pick<Props, 'label' | 'detail'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchProps) {
  const colors = usePalette();
  const toggle = (
    <Switch
      aria-label={row.label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.edge, true: colors.accent }}
      thumbColor={colors.onAccent}
      hitSlop={SPACE.md}
      {...Platform.select({ web: { activeThumbColor: colors.onAccent } })}
    />
  );
  return <ListRow {...row} end={toggle} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: HEIGHT.main,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
});
