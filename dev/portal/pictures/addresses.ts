export const PICTURES_PATH = 'images';

/** A name's first word picks the scene, as in `castle-2`. `missing…` is a dead link. */
export const pictureUrl = (name: string) => `${PICTURES_PATH}/uploads/${name}.png`;

export const paddedPictureUrl = (name: string, bytes: number) =>
  `${PICTURES_PATH}/padded/${bytes}/${name}.png`;

const ADDRESS = new RegExp(`^/+${PICTURES_PATH}/(?:uploads|padded/(\\d{1,8}))/([^/]+)\\.png$`);

export function parsePicturePath(path: string): { name: string; bytes: number | null } | null {
  const [, bytes, name] = ADDRESS.exec(path) ?? [];
  if (!name || name.startsWith('missing')) return null;
  return { name, bytes: bytes ? Number(bytes) : null };
}
