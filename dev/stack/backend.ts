import { LOOPBACK, type Ports } from './ports';
import { SetupProblem } from './preflight';
import type { Cleanup } from './program';
import { startRelay } from './relay';
import { CALLBACK_PATH } from '../../lib/session/callback';
import { startEmulators } from '../../test/emulators/start';
import { startGeocoder } from '../geocoder/server';
import { CONSUMER } from '../portal/logins';
import { startPortal } from '../portal/server';

export const PORTAL_SETTINGS = ['OKAPI_URL', 'OKAPI_CONSUMER_KEY', 'OKAPI_CONSUMER_SECRET'];

interface PortalKeys {
  url: string;
  key: string;
  secret: string;
}

export function realPortalKeys(): PortalKeys | undefined {
  const [url, key, secret] = PORTAL_SETTINGS.map((name) => process.env[name]?.trim());
  if (!url && !key && !secret) return undefined;
  if (!url || !key || !secret) {
    const missing = PORTAL_SETTINGS.filter((name) => !process.env[name]?.trim());
    throw new SetupProblem(`To use a real portal, set ${missing.join(' and ')} too.`);
  }
  if (!/^https?:\/\//.test(url))
    throw new SetupProblem('OKAPI_URL must start with https:// or http://.');
  return { url, key, secret };
}

interface Options {
  ports: Ports;
  /** Without them, the stand-in portal is started. */
  realPortal?: PortalKeys;
  /** Without it, the stand-in geocoder is started. */
  geocoderUrl?: string;
  /** Lets tests add caches, users, delay and faults to the stand-in portal. */
  controllable?: boolean;
  /** The address at which a phone reaches this computer. */
  phoneHost?: string;
  onLog?: (line: string) => void;
}

/** Everything that the app talks to: portal, geocoder, picture relay and the Firebase emulators. */
export async function startBackend(options: Options, cleanup: Cleanup) {
  const { ports, controllable, phoneHost, onLog } = options;

  async function kept<Server extends { close(): unknown }>(starting: Promise<Server>) {
    const server = await starting;
    cleanup.add(() => server.close());
    return server;
  }

  const publicHost = phoneHost ?? LOOPBACK;
  const host = publicHost === LOOPBACK ? LOOPBACK : '0.0.0.0';
  const pages = ['localhost', LOOPBACK].map((name) => `http://${name}:${ports.app}`);
  const apps = phoneHost ? [`exp://${phoneHost}:${ports.app}/--`] : pages;

  const portal = options.realPortal ?? {
    ...CONSUMER,
    url: (await kept(startPortal({ port: ports.portal, host, publicHost, controllable }))).url,
  };
  const geocoderUrl =
    options.geocoderUrl ?? (await kept(startGeocoder({ port: ports.geocoder }))).url;
  await kept(startRelay(ports.relay, pages));

  const functions = {
    settings: {
      OKAPI_URL: portal.url,
      OKAPI_CONSUMER_KEY: portal.key,
      GEOCODER_URL: geocoderUrl,
      SIGN_IN_CALLBACKS: apps.map((app) => `${app}/${CALLBACK_PATH}`).join(),
    },
    secrets: { OKAPI_CONSUMER_SECRET: portal.secret },
  };
  return startEmulators({ ports, host, functions, onLog }, cleanup);
}
