import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { usePalette, type ColorName } from '@/lib/theme';

interface FacingProps {
  heading: SharedValue<number>;
  children: ReactNode;
}

/** Keeps the top of its content towards true north as the phone turns. */
export function FacingNorth({ heading, children }: FacingProps) {
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${-heading.get()}deg` }] }));
  return <Animated.View style={turned}>{children}</Animated.View>;
}

interface Props extends Pick<FacingProps, 'heading'> {
  size: number;
  color: ColorName;
  testID?: string;
}

const NorthArrow = memo(function NorthArrow({ heading, size, color, testID }: Props) {
  const fill = usePalette()[color];
  return (
    <FacingNorth heading={heading}>
      <Svg width={size} height={size} viewBox="0 0 100 100" testID={testID}>
        <Path d="M50 1 78 89 50 73 22 89Z" fill={fill} />
        <Path d="M50 1 78 89 50 73Z" fill="#000" opacity={0.2} />
      </Svg>
    </FacingNorth>
  );
});

/** On the screen its angle is the bearing minus the phone's heading. */
export function Arrow({ bearing, ...arrow }: Props & { bearing: number }) {
  return (
    <View aria-hidden style={{ transform: [{ rotate: `${bearing}deg` }] }}>
      <NorthArrow {...arrow} />
    </View>
  );
}
