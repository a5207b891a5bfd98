import { useStore } from 'zustand';

import { useStored } from '../db/useStored';
import { useOnline } from '../portal/useOnline';
import { useRuntime } from '../runtimeContext';
import { placeholderText, type CacheImage } from './image';
import { readCacheImages } from './imageLists';
import type { ImageQueueState } from './imageQueue';
import { readReadiness } from './readiness';

export function useImageQueue<Part>(select: (state: ImageQueueState) => Part): Part {
  return useStore(useRuntime().images.store, select);
}

/** Undefined until the files have been checked, so that nothing is called ready on trust. */
export function useReadiness() {
  return useStored(
    { key: ['readiness'], topics: ['caches', 'images'], read: readReadiness },
    useImageQueue((queue) => queue.isVerified),
  );
}

export const useCacheImages = (code: string) =>
  useStored({ key: ['images', code], topics: ['images'], read: (db) => readCacheImages(db, code) });

export function useImageUri(fileName: string) {
  const { imageFiles } = useRuntime().services;
  return useStored({ key: ['uri', fileName], topics: [], read: () => imageFiles.uri(fileName) });
}

/** What an image that is not on the phone says, and what a tap on it does. */
export function useMissingImages() {
  const { images } = useRuntime();
  const isOnline = useOnline();
  const urgent = useImageQueue((queue) => queue.urgent);
  return {
    textFor: (image: CacheImage) => placeholderText(image, isOnline, urgent.includes(image.fileId)),
    load(missing: CacheImage[]) {
      if (isOnline) void images.getNow(missing.map((image) => image.fileId));
    },
  };
}
