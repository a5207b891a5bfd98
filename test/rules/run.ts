import { testPorts } from '../../dev/stack/ports';
import { preflight } from '../../dev/stack/preflight';
import { supervise } from '../../dev/stack/supervise';
import { startEmulators } from '../emulators/start';
import { runNodeTests } from '../support/nodeTests';

supervise(async (cleanup) => {
  await preflight(testPorts());
  await startEmulators({ ports: testPorts() }, cleanup);
  return runNodeTests(__dirname);
});
