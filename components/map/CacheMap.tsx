import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Column, IconButton, Line, Tag } from '@/components/ui';
import type { CacheSummary } from '@/lib/caches/cache';
import {
  clampZoom,
  firstRegion,
  getCenterTiles,
  regionAround,
  ZOOM,
  type Region,
  type Size,
} from '@/lib/map/camera';
import { useLivePosition } from '@/lib/navigation/hooks';
import { useOnline } from '@/lib/portal/useOnline';
import { useRuntime } from '@/lib/runtimeContext';
import { SPACE } from '@/lib/theme';

import { Callout } from './Callout';
import { GridMap } from './GridMap';
import { herePin } from './pins';
import { ScaleBar } from './ScaleBar';
import { useSpotPins } from './useSpotPins';

export function CacheMap({ caches, size }: { caches: CacheSummary[]; size: Size }) {
  const { baseMap } = useRuntime().services;
  const isOnline = useOnline();
  const { fix, isOld } = useStore(useLivePosition('good'));
  const [goal, setGoal] = useState(() => firstRegion(caches, fix, size));
  const [region, setRegion] = useState(goal);
  const [selectedCode, select] = useState<string>();
  const goTo = useCallback((next: Region) => {
    setGoal(next);
    setRegion(next);
  }, []);

  const tileCache = baseMap?.tiles;
  const hasTiles =
    isOnline ||
    (tileCache &&
      getCenterTiles(region, tileCache.maxZoom).some((tile) => tileCache.isSaved(...tile)));
  const tiled = hasTiles ? baseMap : null;
  // When one surface gives way to the other, the new one starts where the old one was looking.
  const [lastTiled, setLastTiled] = useState(tiled);
  if (tiled !== lastTiled) {
    setLastTiled(tiled);
    setGoal(region);
  }

  const spotPins = useSpotPins({ caches, region, size, selectedCode, select, goTo });
  const surface = {
    goal,
    pins: fix ? [herePin(fix, isOld), ...spotPins] : spotPins,
    onRegionChange: setRegion,
  };
  const selected = selectedCode && caches.find((cache) => cache.code === selectedCode);
  const zoomBy = (steps: number) => goTo({ ...region, zoom: clampZoom(region.zoom + steps) });

  return (
    <>
      {tiled ? (
        <tiled.View {...surface} isOnline={isOnline} />
      ) : (
        <GridMap {...surface} size={size} />
      )}
      <View style={styles.overlay}>
        <Line align="flex-start" style={styles.seeThrough}>
          <Column fill gap="sm" align="flex-start" style={styles.untouchable}>
            {!hasTiles && (
              <Tag
                tone="warning"
                icon="cloud-offline-outline"
                label="Map tiles unavailable offline"
              />
            )}
            {tiled?.tiles && <Tag label={tiled.tiles.attribution} />}
            {!tiled && <ScaleBar region={region} />}
          </Column>
          <Column gap="sm">
            <IconButton kind="night" label="Zoom in" icon="add" onPress={() => zoomBy(1)} />
            <IconButton kind="night" label="Zoom out" icon="remove" onPress={() => zoomBy(-1)} />
          </Column>
        </Line>
        <Column gap="sm" style={styles.seeThrough}>
          <Column gap="sm" style={styles.atRight}>
            <IconButton
              kind="night"
              label="Show all caches"
              icon="scan-outline"
              onPress={() => goTo(regionAround(caches, size))}
            />
            {fix && (
              <IconButton
                kind="night"
                label="Go to my position"
                icon="locate-outline"
                onPress={() =>
                  goTo({ lat: fix.lat, lon: fix.lon, zoom: Math.max(region.zoom, ZOOM.street) })
                }
              />
            )}
          </Column>
          {selected ? <Callout cache={selected} /> : null}
        </Column>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    padding: SPACE.lg,
    // The platform's logo and legal link stay in sight.
    paddingBottom: SPACE.xxl,
    pointerEvents: 'box-none',
  },
  seeThrough: { pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
  atRight: { alignSelf: 'flex-end' },
});
