import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../services';

/** Under the documents directory, because the OS may purge the cache directory at any time. */
const imageDirectory = new Directory(Paths.document, 'images');
const getFile = (name: string) => new File(imageDirectory, name);

/** Most expo-file-system calls are synchronous. This turns their exceptions into rejections. */
const runAsync = <Result>(operation: () => Result) => Promise.resolve().then(operation);

export const imageFiles: FileStore = {
  names: () =>
    runAsync(() => (imageDirectory.exists ? imageDirectory.list().map(({ name }) => name) : [])),
  size: (name) => runAsync(() => getFile(name).size ?? 0),
  uri: (name) => runAsync(() => getFile(name).uri),
  base64: (name) => getFile(name).base64(),
  write: (name, bytes) =>
    runAsync(() => {
      const file = getFile(name);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    }),
  remove: (name) =>
    runAsync(() => {
      const file = getFile(name);
      if (file.exists) file.delete();
    }),
};
