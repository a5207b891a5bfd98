import { mediaTypeOf } from '@/lib/images/imageFormat';
import type { FileStore } from '@/lib/services';

const folder = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('images', { create: true });

const read = async (name: string) => (await (await folder()).getFileHandle(name)).getFile();

function dataUrl(file: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = reject;
    reader.readAsDataURL(file);
  });
}

/** Real files, in the browser's private file system. */
export const imageFiles: FileStore = {
  async names() {
    const names = [];
    for await (const name of (await folder()).keys()) names.push(name);
    return names;
  },
  size: (name) =>
    read(name).then(
      (file) => file.size,
      () => 0,
    ),
  async write(name, bytes) {
    const file = await (await folder()).getFileHandle(name, { create: true });
    const stream = await file.createWritable();
    await stream.write(bytes);
    await stream.close();
  },
  remove: async (name) => (await folder()).removeEntry(name).catch(() => {}),
  uri: async (name) =>
    URL.createObjectURL(new Blob([await read(name)], { type: mediaTypeOf(name) })),
  base64: async (name) => (await dataUrl(await read(name))).replace(/^[^,]*,/, ''),
};
