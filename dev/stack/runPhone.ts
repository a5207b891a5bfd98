import { networkInterfaces } from 'node:os';

import { PORTAL_SETTINGS, startBackend } from './backend';
import { startMetro } from './expo';
import { devPorts, LOOPBACK } from './ports';
import { preflight, SetupProblem } from './preflight';
import { printTrouble, supervise, untilOneFails } from './supervise';

function addressOnNetwork(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const found = addresses.find((each) => each?.family === 'IPv4' && !each.internal);
  if (!found) throw new SetupProblem('This computer is on no network that a phone could share.');
  return found.address;
}

supervise(async (cleanup) => {
  const realKeys = PORTAL_SETTINGS.filter((name) => Boolean(process.env[name]));
  if (realKeys.length > 0) {
    throw new SetupProblem(
      `dev:phone is open to your network, so it takes no real portal. Unset ${realKeys.join(', ')}.`,
    );
  }
  const ports = devPorts();
  const phoneHost = process.env.HOLLOWLOG_HOST ?? addressOnNetwork();
  await preflight(ports);

  console.log(
    'This listens beyond loopback: anyone on your network can reach the bundler, the Auth and\n' +
      'Functions emulators and the stand-in portal. They start empty and hold only invented data.\n',
  );
  const args = [
    '--go',
    phoneHost === LOOPBACK ? '--localhost' : '--lan',
    '--port',
    String(ports.app),
  ];
  const servers = await Promise.all([
    startBackend({ ports, phoneHost, onLog: printTrouble }, cleanup),
    startMetro('dev/phone', args, { REACT_NATIVE_PACKAGER_HOSTNAME: phoneHost }, cleanup),
  ]);
  console.log(`\nIn Expo Go, open exp://${phoneHost}:${ports.app}\nCtrl-C stops everything.\n`);
  await untilOneFails(servers);
});
