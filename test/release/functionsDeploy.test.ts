import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { ROOT } from '../../dev/stack/paths';
import firebaseJson from '../../firebase.json';

const { source, ignore, predeploy } = firebaseJson.functions;

test('the functions directory installs and loads outside the repository', (context) => {
  const deployDirectory = mkdtempSync(path.join(tmpdir(), 'hollowlog-deploy-'));
  context.after(() => rmSync(deployDirectory, { recursive: true }));

  for (const command of predeploy) execFileSync('sh', ['-c', command], { cwd: ROOT });
  cpSync(path.join(ROOT, source), deployDirectory, {
    recursive: true,
    filter: (filePath) => !ignore.includes(path.basename(filePath)),
  });
  const options = { cwd: deployDirectory, encoding: 'utf8' };
  execFileSync(
    'npm',
    ['install', '--omit=dev', '--prefer-offline', '--no-audit', '--silent'],
    options,
  );
  const output = execFileSync(
    process.execPath,
    ['-p', 'Object.keys(require("./")).join()'],
    options,
  );

  assert.deepEqual(output.trim().split(',').sort(), [
    'beginSignIn',
    'finishSignIn',
    'geocodeAddress',
    'getAccount',
    'getCachesByCodes',
    'getWatchlist',
    'searchByName',
    'searchNearby',
    'signOut',
    'submitLog',
  ]);
});
