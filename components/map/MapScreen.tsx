import { useState } from 'react';
import { View } from 'react-native';

import { NoCaches } from '@/components/caches/NoCaches';
import { TabScreen } from '@/components/shell/TabScreen';
import { useCacheSummaries } from '@/lib/caches/hooks';
import type { Size } from '@/lib/map/camera';
import { themedStyles } from '@/lib/theme';

import { CacheMap } from './CacheMap';

export function MapScreen() {
  const styles = useStyles();
  const caches = useCacheSummaries();
  const [size, setSize] = useState<Size>();
  const isEmpty = caches?.length === 0;
  return (
    <TabScreen title="Map" scrolls={isEmpty}>
      {isEmpty ? (
        <NoCaches />
      ) : (
        <View
          testID="map-room"
          style={styles.room}
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
        >
          {caches && size && <CacheMap caches={caches} size={size} />}
        </View>
      )}
    </TabScreen>
  );
}

const useStyles = themedStyles((colors) => ({
  room: { flex: 1, borderTopWidth: 1, borderTopColor: colors.line },
}));
