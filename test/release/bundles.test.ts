import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import { BUILD_ENVIRONMENT } from './buildEnvironment';
import { scratch } from '../../dev/stack/paths';
import { expo } from '../support/webBuild';

const OUTPUT_DIRECTORY = scratch('release-export');
const CONSUMER_SECRET = 'release-test-consumer-secret';
const EXCLUDED_SOURCE = /^\/(dev|test|functions)\/|__tests__/;

/** The Hermes compiler has no binary for Linux on Arm. */
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

function exportBundles(env) {
  const args = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  return expo(hasHermesCompiler ? args : [...args, '--no-bytecode'], { env });
}

function readExportedFile(platform, namePattern) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => namePattern.test(name));
  return readFileSync(path.join(directory, fileName));
}

function listProjectSources(platform) {
  const { sources } = JSON.parse(readExportedFile(platform, /\.map$/));
  return sources.filter((source) => !source.includes('node_modules'));
}

test('an export fails and names the missing Firebase variable', async () => {
  await assert.rejects(
    exportBundles({ ...BUILD_ENVIRONMENT, FIREBASE_APP_ID: '' }),
    /Missing environment variables: FIREBASE_APP_ID\./,
  );
});

describe('the production export', () => {
  before(() => exportBundles({ ...BUILD_ENVIRONMENT, OKAPI_CONSUMER_SECRET: CONSUMER_SECRET }));

  for (const platform of ['android', 'ios']) {
    test(`${platform} includes the entry point, the routes and the device adapters`, () => {
      const sources = listProjectSources(platform);
      for (const expected of ['/index.tsx', '/app/(tabs)/map.tsx', '/lib/device/baseMap.tsx']) {
        assert.ok(sources.includes(expected), `${expected} is missing from the source map`);
      }
    });

    test(`${platform} includes no module from dev/, test/ or functions/`, () => {
      const sources = listProjectSources(platform);
      assert.deepEqual(
        sources.filter((source) => EXCLUDED_SOURCE.test(source)),
        [],
      );
    });

    test(`${platform} does not contain OKAPI_CONSUMER_SECRET`, () => {
      assert.equal(readExportedFile(platform, /\.(hbc|js)$/).includes(CONSUMER_SECRET), false);
    });
  }
});
