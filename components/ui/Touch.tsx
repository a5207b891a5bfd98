import type { Ref } from 'react';
import { Pressable, type PressableProps, type View, type ViewProps } from 'react-native';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  /** Null for a row of several texts, which a screen reader then reads as they stand. */
  label: string | null;
  style?: ViewProps['style'];
  ref?: Ref<View>;
}

/** What every control is built on: it has a role and a label, and shows that it is pressed. */
export function Touch({ label, style, ...props }: TouchProps) {
  return (
    <Pressable
      role="button"
      aria-label={label ?? undefined}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }]}
      {...props}
    />
  );
}
