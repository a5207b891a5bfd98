import { mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import Sqlite from 'better-sqlite3';

/** Real SQLite behind expo-sqlite's interface. `before` sees each statement, and may throw or hang. */
export function sqliteAt(file, before = () => {}) {
  const handle = new Sqlite(file);
  // expo-sqlite leaves this to the app, and better-sqlite3 does not.
  handle.pragma('foreign_keys = OFF');
  const statement = (run) => async (sql, params) => {
    await before(sql);
    try {
      return run(sql, params);
    } catch (error) {
      throw new Error(error.message);
    }
  };
  return {
    handle,
    execAsync: statement((sql) => void handle.exec(sql)),
    runAsync: statement((sql, params) => {
      const { changes, lastInsertRowid } = handle.prepare(sql).run(params);
      return { changes, lastInsertRowId: lastInsertRowid };
    }),
    getAllAsync: statement((sql, params) => handle.prepare(sql).all(params)),
  };
}

/** Real files. The calls are synchronous underneath, as they are on the phone. */
export function filesIn(folder) {
  mkdirSync(folder, { recursive: true });
  const at = (name) => path.join(folder, name);
  return {
    names: async () => readdirSync(folder),
    size: async (name) => statSync(at(name), { throwIfNoEntry: false })?.size ?? 0,
    write: async (name, bytes) => writeFileSync(at(name), bytes),
    remove: async (name) => rmSync(at(name), { force: true }),
    uri: async (name) => pathToFileURL(at(name)).href,
    base64: async (name) => readFileSync(at(name), 'base64'),
  };
}

export function memoryStore() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}
