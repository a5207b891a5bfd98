import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { pictureAt } from './listings';
import { scriptedPortal } from './scriptedPortal';
import { fakeLocation, fakeSensor } from './sensors';
import { filesIn, memoryStore, sqliteAt } from './storage';
import { download } from '../../lib/download/download';
import { startRuntime } from '../../lib/runtime';

export const never = () => new Promise(() => {});

export function until(store, isReached) {
  return new Promise((resolve) => {
    const check = () => isReached(store.getState()) && (unsubscribe(), resolve());
    const unsubscribe = store.subscribe(check);
    check();
  });
}

export async function servePicture(url) {
  const bytes = pictureAt(url);
  const parts = [bytes];
  return {
    status: 200,
    headers: new Map([['content-length', String(bytes.length)]]),
    body: { getReader: () => ({ read: async () => ({ value: parts.pop() }) }) },
  };
}

/** A phone with real SQLite and real files, on which the app can be started, stopped and killed. */
export function createPhone({ portal = scriptedPortal(), platform = 'android' } = {}) {
  const onlineListeners = new Set();
  let isOnline = true;
  let life = { isOver: true };

  const phone = {
    documentsDirectory: mkdtempSync(path.join(tmpdir(), 'hollowlog-')),
    portal,
    gps: fakeLocation(),
    magnetometer: fakeSensor(),
    accelerometer: fakeSensor(),
    secrets: memoryStore(),
    preferences: memoryStore(),
    statements: [],
    imagesFetched: [],
    linksOpened: [],
    fetchImage: servePicture,
    authorize: async () => 'hollowlog://oauth?oauth_token=request&oauth_verifier=12345678',
    /** Runs before each statement, request and half of a file. A test throws or kills here. */
    onStep: () => {},

    setOnline(value) {
      isOnline = value;
      onlineListeners.forEach((listener) => listener(value));
    },

    services() {
      const thisLife = (life = { isOver: false });
      async function step(kind, what) {
        if (!thisLife.isOver) await phone.onStep(kind, what);
        if (thisLife.isOver) await never();
      }
      const stepped =
        (kind, work) =>
        async (...args) => {
          await step(kind, args[0]);
          const result = await work(...args);
          return thisLife.isOver ? never() : result;
        };
      const files = (phone.files = filesIn(path.join(phone.documentsDirectory, 'images')));

      return {
        openDatabase: async () =>
          (phone.sqlite = sqliteAt(path.join(phone.documentsDirectory, 'hollowlog.db'), (sql) => {
            phone.statements.push(sql.slice(0, 500));
            return step('sql', sql);
          })),
        portal: { ...portal, call: stepped('call', (...args) => portal.call(...args)) },
        imageFiles: {
          ...files,
          remove: stepped('file', files.remove),
          async write(name, bytes) {
            await stepped('write', files.write)(name, bytes.subarray(0, 16));
            await stepped('write', files.write)(name, bytes);
          },
        },
        fetchImage: stepped('image', (url, signal) => {
          phone.imagesFetched.push(url);
          return phone.fetchImage(url, signal);
        }),
        watchOnline(listener) {
          onlineListeners.add(listener);
          listener(isOnline);
          return () => onlineListeners.delete(listener);
        },
        secrets: phone.secrets,
        preferences: phone.preferences,
        location: phone.gps,
        magnetometer: phone.magnetometer,
        accelerometer: phone.accelerometer,
        platform,
        languages: () => ['pl'],
        browser: {
          open: async (url) => phone.linksOpened.push(url),
          callbackUrl: () => phone.callbackUrl ?? 'hollowlog://oauth',
          authorize: (url) => phone.authorize(url),
        },
        baseMap: null,
      };
    },

    async start() {
      phone.kill();
      phone.app = await startRuntime(phone.services());
      const { queryClient } = phone.app;
      const options = queryClient.getDefaultOptions();
      queryClient.setDefaultOptions({
        ...options,
        mutations: { ...options.mutations, retryDelay: 0 },
      });
      await phone.app.images.start();
      return phone.app;
    },

    /** As when the system ends the app: nothing that it was doing goes on. */
    kill() {
      if (life.isOver) return;
      life.isOver = true;
      void phone.app?.stop();
      phone.sqlite?.handle.close();
    },

    discard() {
      phone.kill();
      rmSync(phone.documentsDirectory, { recursive: true, force: true });
    },

    download(request, { stop, onProgress = () => {} } = {}) {
      const full = Array.isArray(request) ? { mode: 'codes', codes: request } : request;
      const { app } = phone;
      return app.jobs.run((signal) => download(app, full, { signal, onProgress }), stop);
    },

    async imagesSettled() {
      await phone.app.images.checkCache('none');
      await until(phone.app.images.store, (queue) => queue.remaining === 0);
    },

    /** Puts the listings on the portal, and downloads them with their images. */
    async save(...listings) {
      portal.offer(...listings);
      const result = await phone.download(listings.map((listing) => listing.code));
      await phone.imagesSettled();
      return result;
    },

    rows: (table) => phone.sqlite.handle.prepare(`SELECT * FROM ${table}`).all(),

    /** Every row of every table. */
    dump() {
      const tables = phone
        .rows('sqlite_master')
        .filter(({ type, name }) => type === 'table' && !name.startsWith('sqlite'));
      return Object.fromEntries(tables.map(({ name }) => [name, phone.rows(name)]));
    },
  };
  return phone;
}
