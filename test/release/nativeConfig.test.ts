import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';

import { BUILD_ENVIRONMENT } from './buildEnvironment';
import { ROOT } from '../../dev/stack/paths';
import packageJson from '../../package.json';
import { expo } from '../support/webBuild';

let config;

before(async () => {
  const args = ['config', '--type', 'introspect', '--json'];
  config = JSON.parse((await expo(args, { env: BUILD_ENVIRONMENT })).stdout);
});

/** Gradle merges these into the app's manifest at build time. */
function readLibraryPermissions(packageName) {
  const manifestPath = path.join(
    ROOT,
    'node_modules',
    packageName,
    'android/src/main/AndroidManifest.xml',
  );
  if (!existsSync(manifestPath)) return [];
  const matches = readFileSync(manifestPath, 'utf8').matchAll(
    /<uses-permission[^>]*android:name="([^"]+)"/g,
  );
  return Array.from(matches, (match) => match[1]);
}

test('Android requests only the permissions that the app uses', () => {
  const { permissions, blockedPermissions } = config.android;
  const libraryPermissions = Object.keys(packageJson.dependencies).flatMap(readLibraryPermissions);
  const requested = [...new Set([...permissions, ...libraryPermissions])].filter(
    (permission) => !blockedPermissions.includes(permission),
  );
  assert.deepEqual(requested.sort(), [
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.HIGH_SAMPLING_RATE_SENSORS',
    'android.permission.INTERNET',
  ]);
});

test('iOS has usage descriptions for location and motion only, each with its reason', () => {
  const { infoPlist } = config.ios;
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), [
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
  assert.match(infoPlist.NSLocationWhenInUseUsageDescription, /distance and direction/);
  assert.match(infoPlist.NSMotionUsageDescription, /compass arrow/);
});

test('the app version is the version in package.json', () => {
  assert.equal(config.version, packageJson.version);
});
