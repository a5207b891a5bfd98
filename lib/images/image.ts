import type { ListingImage } from '@/contract/listing';

/** Why an image could not be had. Only `unreachable` is tried again unasked. */
export type ImageProblem = 'dead' | 'tooLarge' | 'unreachable';

export interface CacheImage extends ListingImage {
  /** One file serves every use of a URL. */
  fileId: number;
  /** Set once the file is whole on disk. */
  fileName: string | null;
  bytes: number;
  problem: ImageProblem | null;
  /** The listing has dropped it, and it stays until the listing's new images have arrived. */
  isReplaced: boolean;
}

const PROBLEM_LABELS = {
  dead: 'Image link is dead',
  tooLarge: 'Image is too large to save',
};

/** What stands in the place of an image that is not on the phone. */
export function placeholderText(image: CacheImage, isOnline: boolean, isLoading: boolean): string {
  if (isOnline && isLoading) return 'Loading…';
  if (image.problem && image.problem !== 'unreachable') return PROBLEM_LABELS[image.problem];
  if (!isOnline) return 'Image not downloaded';
  return image.problem ? 'No answer. Tap to try again' : 'Tap to load image';
}
