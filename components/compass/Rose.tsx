import { memo } from 'react';
import Svg, { Circle, Path, Text } from 'react-native-svg';

import { toRadians } from '@/lib/geo/angles';
import { FIGURE_FONT, usePalette } from '@/lib/theme';

function ticks(everyDegrees: number, length: number): string {
  return Array.from({ length: 360 / everyDegrees }, (_, index) => {
    const angle = toRadians(index * everyDegrees);
    const at = (radius: number) =>
      `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
    return `M${at(94)}L${at(94 - length)}`;
  }).join('');
}

const FINE_TICKS = ticks(5, 4);
const BOLD_TICKS = ticks(30, 8);
const LABELS = ['N', '30', '60', 'E', '120', '150', 'S', '210', '240', 'W', '300', '330'];

/** The compass card, with north at the top. */
export const Rose = memo(function Rose({ size }: { size: number }) {
  const { night, onNight } = usePalette();
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200">
      <Circle r={100} fill={night} />
      <Circle r={63} fill="#000" opacity={0.3} />
      <Path d={FINE_TICKS} stroke={onNight} strokeWidth={0.6} opacity={0.45} />
      <Path d={BOLD_TICKS} stroke={onNight} strokeWidth={1.3} />
      <Path d="M0 -96 4 -85H-4Z" fill={onNight} />
      {LABELS.map((label, index) => {
        const isCardinal = index % 3 === 0;
        return (
          <Text
            key={label}
            y={isCardinal ? -69 : -74}
            transform={`rotate(${index * 30})`}
            textAnchor="middle"
            fontFamily={FIGURE_FONT}
            fontSize={isCardinal ? 17 : 9}
            fill={onNight}
            opacity={isCardinal ? 1 : 0.7}
          >
            {label}
          </Text>
        );
      })}
    </Svg>
  );
});
