import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACE } from '@/lib/theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  align?: ViewStyle['alignItems'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, align, fill, style, ...props }: Props) {
  const layout = { gap: gap && SPACE[gap], alignItems: align, flex: fill ? 1 : undefined };
  return <View style={[layout, style]} {...props} />;
}

export function Line({ wrap, style, ...props }: Props & { wrap?: boolean }) {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column gap="sm" align="center" style={[layout, style]} {...props} />;
}
