import { readIncoming, send } from './http';
import { listen, type RunningServer } from './listen';
import { isPictureRequest, route } from './routes';
import { Site } from './state/site';
import { Steering } from './steering/steering';

export interface PortalOptions {
  port: number;
  host?: string;
  /** The host in the addresses that the portal hands out. */
  publicHost?: string;
  /** Serves `/control/*`, for `portalControl`. */
  controllable?: boolean;
}

export async function startPortal({
  port,
  host = '127.0.0.1',
  publicHost = host,
  controllable = false,
}: PortalOptions): Promise<RunningServer> {
  const site = new Site();
  const steering = controllable ? new Steering(site) : null;

  const server = await listen(
    async (message, response) => {
      const request = await readIncoming(message);
      if (isPictureRequest(request)) {
        // A phone needs neither, but the browser build fetches pictures from another origin.
        response.setHeader('Access-Control-Allow-Origin', '*');
        response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
      }
      if (steering) await steering.serve(request, response);
      else send(response, route(site, request));
    },
    { port, host },
  );

  site.url = `http://${publicHost}:${server.port}`;
  return { url: site.url, close: server.close };
}
