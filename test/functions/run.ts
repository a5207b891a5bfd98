import { appendFileSync, mkdirSync, writeFileSync } from 'node:fs';

import { LOG_FILE } from './client';
import { startBackend } from '../../dev/stack/backend';
import { scratch } from '../../dev/stack/paths';
import { testPorts } from '../../dev/stack/ports';
import { preflight } from '../../dev/stack/preflight';
import { supervise } from '../../dev/stack/supervise';
import { runNodeTests } from '../support/nodeTests';

supervise(async (cleanup) => {
  const ports = testPorts();
  await preflight(ports);
  mkdirSync(scratch(), { recursive: true });
  writeFileSync(LOG_FILE, '');
  const onLog = (line) => appendFileSync(LOG_FILE, `${line}\n`);
  await startBackend({ ports, controllable: true, onLog }, cleanup);
  return runNodeTests(__dirname);
});
