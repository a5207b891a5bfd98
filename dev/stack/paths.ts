import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

/** For what is built while running and testing. Git ignores it. */
export const scratch = (...parts: string[]) => path.join(ROOT, '.cache', ...parts);
