import Ionicons from '@expo/vector-icons/Ionicons';

import { usePalette, type ColorName, type Tint } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  tint?: Tint;
}

/** Decoration alone: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'ink', tint }: Props) {
  const colors = usePalette();
  return (
    <Ionicons
      name={name}
      size={size}
      color={tint ? colors.tints[tint] : colors[color]}
      aria-hidden
    />
  );
}
