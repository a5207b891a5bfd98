import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useImageUri } from '@/lib/images/hooks';

interface Props extends Pick<ImageProps, 'contentFit' | 'allowDownscaling' | 'onLoad'> {
  fileName: string;
  label: string;
}

/** Fills its parent. It keeps no disk cache, which would outlive a deleted cache. */
export function SavedImage({ fileName, label, ...look }: Props) {
  const uri = useImageUri(fileName);
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
      {...look}
    />
  );
}
