import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, usePalette } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Line } from './layout';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

export interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Tag({ label, icon, tone = 'neutral' }: TagProps) {
  const { ink, wash } = TONES[tone];
  return (
    <Line gap="xs" style={[styles.tag, { backgroundColor: usePalette()[wash] }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="tag" color={ink} style={styles.label}>
        {label}
      </Text>
    </Line>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm + 2,
    paddingVertical: SPACE.xs + 1,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1 },
});
