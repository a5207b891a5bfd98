import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { CacheImage } from '../images/image';
import { useRuntime } from '../runtimeContext';
import { embedImages } from './descriptionBody';

export function useEmbeddedImages(html: string, images: CacheImage[]) {
  const { imageFiles } = useRuntime().services;
  return useQuery({
    queryKey: ['embedded', images.map(({ fileName, isSpoiler }) => [fileName, isSpoiler])],
    queryFn: () => embedImages(imageFiles, html, images),
    placeholderData: keepPreviousData,
  }).data;
}
