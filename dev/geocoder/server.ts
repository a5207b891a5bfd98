import { PLACES } from './places';
import {
  htmlReply,
  jsonReply,
  notFound,
  readIncoming,
  send,
  type Incoming,
  type Reply,
} from '../portal/http';
import { listen, type RunningServer } from '../portal/listen';
import { fold } from '../portal/text';

const DEFAULT_LIMIT = 10;

/** Nominatim's usage policy does not count an HTTP library's own name as identifying. */
const STOCK_AGENT = /^(node|node-fetch|undici|axios|got|okhttp)(\/|$)/i;

const wordsOf = (text: string): string[] =>
  fold(text)
    .replaceAll('ł', 'l')
    .match(/[\p{L}\d]+/gu) ?? [];

function findPlaces(query: string) {
  const wanted = wordsOf(query);
  if (wanted.length === 0) return [];
  return PLACES.filter(({ address }) => wanted.every((word) => wordsOf(address).includes(word)));
}

function answer({ path, params, headers }: Incoming): Reply {
  const agent = headers['user-agent'];
  if (!agent || STOCK_AGENT.test(agent)) {
    return htmlReply('<h1>Access blocked</h1><p>Name your application in User-Agent.</p>', 403);
  }
  if (path !== '/search') return notFound();
  const query = params.get('q');
  if (!query || params.get('format') !== 'jsonv2') {
    return jsonReply({ error: { code: 400, message: 'Send q and format=jsonv2.' } }, 400);
  }
  const places = findPlaces(query).slice(0, Number(params.get('limit')) || DEFAULT_LIMIT);
  return jsonReply(
    places.map(({ address, lat, lon }) => ({
      lat: lat.toFixed(7),
      lon: lon.toFixed(7),
      name: address.split(',')[0],
      display_name: address,
    })),
  );
}

export async function startGeocoder({
  port,
  host = '127.0.0.1',
}: {
  port: number;
  host?: string;
}): Promise<RunningServer> {
  const server = await listen(
    async (request, response) => send(response, answer(await readIncoming(request))),
    { port, host },
  );
  return { url: `http://${host}:${server.port}`, close: server.close };
}
