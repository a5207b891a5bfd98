import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../services';

/** Among the documents, because the system may empty the cache folder at any time. */
const folder = () => new Directory(Paths.document, 'images');
const file = (name: string) => new File(folder(), name);
const promised = <Result>(work: () => Result) => Promise.resolve().then(work);

export const imageFiles: FileStore = {
  names: () =>
    promised(() =>
      folder().exists
        ? folder()
            .list()
            .map((entry) => entry.name)
        : [],
    ),
  size: (name) => promised(() => file(name).size ?? 0),
  uri: (name) => promised(() => file(name).uri),
  base64: (name) => file(name).base64(),
  write: (name, bytes) =>
    promised(() => {
      file(name).create({ intermediates: true, overwrite: true });
      file(name).write(bytes);
    }),
  remove: (name) =>
    promised(() => {
      if (file(name).exists) file(name).delete();
    }),
};
