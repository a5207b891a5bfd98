import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { after, before, describe, test } from 'node:test';

import { listen } from '../../dev/portal/listen';
import { ROOT } from '../../dev/stack/paths';
import { LOOPBACK, testPorts } from '../../dev/stack/ports';
import { preflight } from '../../dev/stack/preflight';
import { createCleanup, startProgram } from '../../dev/stack/program';

const BROWSER_SCRIPT = 'dev/stack/runBrowser.ts';
const PHONE_SCRIPT = 'dev/stack/runPhone.ts';

const ports = testPorts();
const baseUrl = `http://localhost:${ports.app}`;
const testEnvironment = {
  HOLLOWLOG_PORT: String(ports.app),
  HOLLOWLOG_HOST: LOOPBACK,
  OKAPI_URL: '',
  OKAPI_CONSUMER_KEY: '',
  OKAPI_CONSUMER_SECRET: '',
};

/** Starts `script` and returns what it printed until it was ready. */
async function startScript(script, cleanup) {
  const lines = [];
  const program = {
    name: script,
    command: [process.execPath, '--import', 'tsx', script],
    cwd: ROOT,
    env: testEnvironment,
    ready: /Ctrl-C stops everything/,
    onLine: (line) => lines.push(line),
  };
  await startProgram(program, cleanup);
  return lines.join('\n');
}

function assertOneLineFailure(script, env, expectedMessage) {
  const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', script], {
    cwd: ROOT,
    env: { ...process.env, ...testEnvironment, ...env },
    encoding: 'utf8',
    timeout: 60_000,
  });
  assert.equal(status, 1);
  assert.match(stderr, expectedMessage);
  assert.equal(stderr.trim().split('\n').length, 1);
}

describe('npm run dev', () => {
  const cleanup = createCleanup();
  let output;
  before(async () => {
    output = await startScript(BROWSER_SCRIPT, cleanup);
  });
  after(cleanup.run);

  test('prints the URL of the app', () => {
    assert.ok(output.includes(`Hollowlog is at ${baseUrl}`), output);
  });

  test('serves the app', async () => {
    const response = await fetch(baseUrl);
    assert.match(await response.text(), /<title>Hollowlog<\/title>/);
  });

  test('frees every port on SIGINT', async () => {
    await cleanup.run();
    await assert.doesNotReject(preflight(ports));
  });
});

describe('npm run dev:phone', () => {
  const cleanup = createCleanup();
  let output;
  before(async () => {
    output = await startScript(PHONE_SCRIPT, cleanup);
  });
  after(cleanup.run);

  test('warns that it listens beyond loopback', () => {
    assert.match(output, /listens beyond loopback/);
  });

  test('serves an Android bundle with the device adapters', async () => {
    const headers = { 'expo-platform': 'android', accept: 'application/json' };
    const manifest = await (await fetch(baseUrl, { headers })).json();
    const response = await fetch(manifest.launchAsset.url);
    assert.equal(response.status, 200);
    assert.ok((await response.text()).includes('lib/device/baseMap.tsx'));
  });
});

describe('setup errors are reported in one line', () => {
  test('a busy port', async (context) => {
    const server = await listen(() => {}, { port: ports.auth, host: LOOPBACK });
    context.after(server.close);
    assertOneLineFailure(BROWSER_SCRIPT, {}, new RegExp(`^Port ${ports.auth} .* is in use`));
  });

  test('a missing prerequisite', () => {
    assertOneLineFailure(BROWSER_SCRIPT, { PATH: '/nonexistent' }, /^Java was not found/);
  });

  test('incomplete portal settings', () => {
    const env = { OKAPI_CONSUMER_KEY: 'key', OKAPI_CONSUMER_SECRET: 'secret' };
    assertOneLineFailure(BROWSER_SCRIPT, env, /set OKAPI_URL/);
  });

  test('a real portal key passed to dev:phone', () => {
    assertOneLineFailure(PHONE_SCRIPT, { OKAPI_CONSUMER_KEY: 'key' }, /Unset OKAPI_CONSUMER_KEY/);
  });
});
