import { startBackend } from '../../dev/stack/backend';
import { testPorts } from '../../dev/stack/ports';
import { preflight } from '../../dev/stack/preflight';
import { createCleanup } from '../../dev/stack/program';
import { serveWebBuild } from '../support/webBuild';

export default async function globalSetup() {
  const ports = testPorts();
  const cleanup = createCleanup();
  await preflight(ports);
  const started = await Promise.allSettled([
    startBackend({ ports, controllable: true }, cleanup),
    serveWebBuild(ports.app, cleanup),
  ]);
  const failure = started.find((result) => result.status === 'rejected');
  if (!failure) return cleanup.run;
  await cleanup.run();
  throw failure.reason;
}
