import { pictureUrl } from '../pictures/addresses';
import type { Picture } from '../state/cache';

export const photo = (name: string, caption: string): Picture => ({
  url: pictureUrl(name),
  caption,
});

export const spoiler = (name: string, caption: string): Picture => ({
  ...photo(name, caption),
  isSpoiler: true,
});

export const inlinePicture = (name: string, alt: string) =>
  `<img src="${pictureUrl(name)}" alt="${alt}" />`;

export const paragraphs = (...texts: string[]) => texts.map((text) => `<p>${text}</p>`).join('\n');
