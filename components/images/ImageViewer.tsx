import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Line, Text } from '@/components/ui';
import type { CacheImage } from '@/lib/images/image';
import { PALETTES, SPACE } from '@/lib/theme';

import { SavedImage } from './SavedImage';
import { Zoomable } from './Zoomable';

interface Props {
  images: CacheImage[];
  first: CacheImage;
  onClose: () => void;
}

export function ImageViewer({ images, first, onClose }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const [{ fileId, fileName, caption }, show] = useState(first);
  const index = images.findIndex((image) => image.fileId === fileId);
  const hasMany = images.length > 1;

  const stepButton = (label: string, icon: 'chevron-back' | 'chevron-forward', to?: CacheImage) =>
    hasMany && (
      <IconButton
        kind="night"
        label={label}
        icon={icon}
        disabled={!to}
        onPress={() => to && show(to)}
      />
    );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Image viewer"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <Line style={styles.bar}>
          <Text variant="label" color="onNight" style={styles.words}>
            {hasMany && `${index + 1} of ${images.length}`}
          </Text>
          <IconButton kind="night" label="Close image" icon="close" onPress={onClose} />
        </Line>
        <Zoomable key={fileId}>
          {fileName !== null && <FittedImage fileName={fileName} label={caption || 'Image'} />}
        </Zoomable>
        <Line style={styles.bar}>
          {stepButton('Previous image', 'chevron-back', images[index - 1])}
          <Text color="onNight" center numberOfLines={4} style={styles.words}>
            {caption}
          </Text>
          {stepButton('Next image', 'chevron-forward', images[index + 1])}
        </Line>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** The background is white, as on the portal, so a black drawing with transparency stays visible. */
function FittedImage(image: { fileName: string; label: string }) {
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState<number>();
  const width = Math.min(containerSize.width, containerSize.height * (aspectRatio ?? 1));
  const frameStyle = aspectRatio
    ? { width, height: width / aspectRatio, backgroundColor: PALETTES.light.card }
    : { ...containerSize, opacity: 0 };
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) =>
        setContainerSize({ width: layout.width, height: layout.height })
      }
    >
      <View style={frameStyle}>
        <SavedImage
          {...image}
          // Zoom needs the full resolution. With `fill`, Android downscales only a bitmap that
          // exceeds its 100 MB canvas limit, whereas iOS would downscale to the view's size.
          contentFit="fill"
          allowDownscaling={Platform.OS === 'android'}
          // An SVG without dimensions may report 0 × 0. It gets a square frame.
          onLoad={({ source }) => setAspectRatio(source.width / source.height || 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: PALETTES.dark.page },
  bar: { padding: SPACE.lg },
  words: { flex: 1 },
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
