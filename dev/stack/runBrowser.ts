import { realPortalKeys, startBackend } from './backend';
import { startMetro } from './expo';
import { devPorts } from './ports';
import { preflight } from './preflight';
import { printTrouble, supervise, untilOneFails } from './supervise';

/** Builds the bundle, so that the first visit does not look at a blank page. */
async function warmUp(address: string) {
  const page = await (await fetch(address)).text();
  const bundle = /<script src="([^"]+)"/.exec(page)?.[1] ?? '';
  await (await fetch(new URL(bundle, address))).arrayBuffer();
}

supervise(async (cleanup) => {
  const ports = devPorts();
  const address = `http://localhost:${ports.app}`;
  const realPortal = realPortalKeys();
  const geocoderUrl = process.env.GEOCODER_URL;
  await preflight(ports);

  console.log('Starting the Firebase emulators and building the app…');
  const servers = await Promise.all([
    startBackend({ ports, realPortal, geocoderUrl, onLog: printTrouble }, cleanup),
    startMetro('dev', ['--web', '--localhost', '--port', String(ports.app)], {}, cleanup).then(
      (metro) => warmUp(address).then(() => metro),
    ),
  ]);
  console.log(`\nHollowlog is at ${address}`);
  console.log(`Portal: ${realPortal?.url ?? 'the stand-in'}. Ctrl-C stops everything.\n`);
  await untilOneFails(servers);
});
