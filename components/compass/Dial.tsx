import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Column, Icon, Text } from '@/components/ui';
import type { Guidance } from '@/lib/navigation/guidance';
import { formatBearing } from '@/lib/text/format';
import { SPACE } from '@/lib/theme';

import { Arrow, FacingNorth } from './Arrow';
import { Rose } from './Rose';

const SIZE = { least: 190, roomy: 270, most: 380 };

const INSTEAD_OF_ARROW = {
  search: { icon: 'search', words: 'Start searching' },
  waitForFix: { icon: 'hourglass-outline', words: 'GPS too rough' },
} as const;

interface Props {
  guidance: Guidance;
  heading: SharedValue<number>;
  isOld: boolean;
}

/** Fills the room that the screen has left. */
export function Dial({ guidance: { bearing, advice }, heading, isOld }: Props) {
  const [size, setSize] = useState(0);
  const instead = advice === 'follow' ? undefined : INSTEAD_OF_ARROW[advice];
  return (
    <View
      accessible
      role="img"
      aria-label={instead?.words ?? `Arrow to the target, bearing ${formatBearing(bearing)}`}
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(layout.width, layout.height, SIZE.most))
      }
    >
      <View style={styles.layer}>
        <FacingNorth heading={heading}>
          <Rose size={size} />
        </FacingNorth>
      </View>
      <View style={styles.layer}>
        {instead ? (
          <Column align="center" style={{ width: size * 0.6, paddingHorizontal: SPACE.xs }}>
            <Icon name={instead.icon} size={Math.max(24, size * 0.16)} color="needle" />
            <Text
              variant={size > SIZE.roomy ? 'sheetTitle' : 'label'}
              color="onNight"
              center
              maxFontSizeMultiplier={1}
            >
              {instead.words}
            </Text>
          </Column>
        ) : (
          <Arrow
            testID="compass-arrow"
            size={size * 0.62}
            bearing={bearing}
            heading={heading}
            color={isOld ? 'edge' : 'needle'}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A turned square is wider than the circle in it, and would make the page scroll sideways.
  room: { flexGrow: 1, minHeight: SIZE.least, overflow: 'hidden' },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
