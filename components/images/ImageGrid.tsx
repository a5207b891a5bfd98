import { useState } from 'react';
import { View } from 'react-native';

import { Column, Icon, Line, Text, Touch } from '@/components/ui';
import { chunks } from '@/lib/async';
import { useMissingImages } from '@/lib/images/hooks';
import type { CacheImage } from '@/lib/images/image';
import { RADIUS, SPACE, themedStyles } from '@/lib/theme';

import { ImageViewer } from './ImageViewer';
import { SavedImage } from './SavedImage';

interface TileProps {
  image: CacheImage;
  isCovered: boolean;
  onOpen: () => void;
}

function Tile({ image, isCovered, onOpen }: TileProps) {
  const styles = useStyles();
  const missing = useMissingImages();
  const { fileName, isReplaced } = image;
  // A spoiler's caption can give as much away as its picture.
  const caption = [isCovered ? 'Spoiler' : image.caption, isReplaced && '(earlier version)']
    .filter(Boolean)
    .join(' ');
  const words = fileName ? isCovered && 'Tap to show' : missing.textFor(image);
  const ink = fileName ? 'onNight' : 'inkSoft';
  return (
    <Touch
      label={[words, caption || 'Image'].filter(Boolean).join('. ')}
      onPress={fileName ? onOpen : () => missing.load([image])}
      style={styles.tile}
    >
      <View style={[styles.frame, fileName ? isCovered && styles.cover : styles.gap]}>
        {fileName && !isCovered ? (
          <SavedImage fileName={fileName} label={caption || 'Image'} contentFit="cover" />
        ) : (
          <>
            <Icon name={fileName ? 'eye-off-outline' : 'image-outline'} size={24} color={ink} />
            <Text variant="tag" color={ink} center maxFontSizeMultiplier={1.3}>
              {words}
            </Text>
          </>
        )}
      </View>
      {caption !== '' && (
        <Text variant="meta" color="inkSoft" numberOfLines={2}>
          {caption}
        </Text>
      )}
    </Touch>
  );
}

interface Props {
  images: CacheImage[];
  columns?: number;
  /** For when the user has just asked to see the spoilers. */
  uncovered?: boolean;
}

export function ImageGrid({ images, columns = 2, uncovered }: Props) {
  const [shown, setShown] = useState<number[]>([]);
  const [opened, setOpened] = useState<CacheImage>();
  const isCovered = (image: CacheImage) =>
    image.isSpoiler && !uncovered && !shown.includes(image.fileId);

  function open(image: CacheImage) {
    setShown([...shown, image.fileId]);
    setOpened(image);
  }

  return (
    <Column gap="md">
      {chunks(images, columns).map((row, rowIndex) => (
        <Line key={rowIndex} align="flex-start">
          {Array.from({ length: columns }, (_, index) => row[index]).map((image, index) => (
            <Column key={index} fill>
              {image && (
                <Tile image={image} isCovered={isCovered(image)} onOpen={() => open(image)} />
              )}
            </Column>
          ))}
        </Line>
      ))}
      {opened && (
        <ImageViewer
          images={images.filter((image) => image.fileName && !isCovered(image))}
          first={opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { gap: SPACE.xs },
  frame: {
    aspectRatio: 3 / 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.button,
    backgroundColor: colors.well,
  },
  cover: { backgroundColor: colors.night },
  gap: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.edge },
}));
