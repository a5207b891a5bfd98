import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

type Handler = (request: IncomingMessage, response: ServerResponse) => unknown;

export interface Listening {
  port: number;
  /** Ends open connections too. */
  close(): Promise<void>;
}

export interface RunningServer extends Pick<Listening, 'close'> {
  /** The site's root, with no trailing slash. */
  url: string;
}

/** Longer than clients keep an idle socket, so that none is closed just as it is reused. */
const KEEP_ALIVE_MS = 120_000;

export async function listen(
  handler: Handler,
  { port, host }: { port: number; host: string },
): Promise<Listening> {
  async function handle(request: IncomingMessage, response: ServerResponse) {
    try {
      await handler(request, response);
    } catch (error) {
      if (!request.readableAborted) console.error(error);
      if (response.headersSent) response.destroy();
      else response.writeHead(500).end();
    }
  }

  const server = createServer((request, response) => void handle(request, response));
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  await once(server.listen(port, host), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
