import { Directory, File, Paths } from 'expo-file-system';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView, { Marker, UrlTile } from 'react-native-maps';

import type { Point } from '@/contract/listing';

import { normalizeDegrees } from '../geo';
import { clampZoom, worldWidth, zoomToShow, type Region } from '../map/camera';
import type { BaseMap, MapPin } from '../services';
import { usePalette } from '../theme';
import type { BuildSettings } from './buildSettings';

const DRAWN_AFTER_MS = 500;
const TILE_FRESH_SECONDS = 30 * 24 * 60 * 60;

const tileFolder = () => new Directory(Paths.document, 'tiles');
/** Android's tile provider takes a plain path, and iOS takes either. */
const tilePath = () => decodeURI(tileFolder().uri).replace(/^file:\/\/|\/$/g, '');
const coordinateOf = ({ lat, lon }: Point) => ({ latitude: lat, longitude: lon });

/** The map shows at least the region, so a flat one lets the width alone set the zoom. */
function nativeRegion(region: Region, width: number) {
  const longitudeDelta = (360 * width) / worldWidth(region.zoom);
  return { ...coordinateOf(region), longitudeDelta, latitudeDelta: longitudeDelta / 100 };
}

const Pin = memo(function Pin({ pin }: { pin: MapPin }) {
  // While it tracks changes, Android draws the marker's view again in every frame.
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), DRAWN_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={coordinateOf(pin.point)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={pin.onPress ? 1 : 0}
      tracksViewChanges={!isDrawn}
      onPress={pin.onPress}
    >
      {/* Android sizes the marker bitmap by its first native child, which must not be flattened. */}
      <View
        collapsable={false}
        accessible
        role={pin.onPress ? 'button' : 'img'}
        aria-label={pin.label}
      >
        {pin.look}
      </View>
    </Marker>
  );
});

export function createBaseMap(tiles: BuildSettings['tiles']): BaseMap {
  return {
    View: function NativeMap({ goal, pins, isOnline, onRegionChange }) {
      const map = useRef<MapView>(null);
      const { width } = useWindowDimensions();
      const { isDark } = usePalette();
      useEffect(() => map.current?.animateToRegion(nativeRegion(goal, width)), [goal, width]);
      return (
        <MapView
          ref={map}
          style={StyleSheet.absoluteFill}
          initialRegion={nativeRegion(goal, width)}
          onRegionChangeComplete={({ latitude, longitude, longitudeDelta }) =>
            onRegionChange({
              lat: latitude,
              lon: longitude,
              zoom: clampZoom(zoomToShow(normalizeDegrees(longitudeDelta), width)),
            })
          }
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
        >
          {tiles && (
            <UrlTile
              urlTemplate={tiles.url}
              maximumNativeZ={tiles.maxZoom}
              tileCachePath={tilePath()}
              tileCacheMaxAge={TILE_FRESH_SECONDS}
              offlineMode={!isOnline}
              shouldReplaceMapContent
            />
          )}
          {pins.map((pin) => (
            <Pin key={`${pin.key} ${isDark}`} pin={pin} />
          ))}
        </MapView>
      );
    },
    tiles: tiles && {
      attribution: tiles.attribution,
      maxZoom: tiles.maxZoom,
      isSaved: (...tile) => new File(tileFolder(), ...tile.map(String)).exists,
    },
    clearTiles() {
      if (tileFolder().exists) tileFolder().delete();
    },
  };
}
