import { cloneDeep } from 'es-toolkit';

import { findAndroidProblems } from '../../scripts/phone-build/android-config';
import { findSourceProblems } from '../../scripts/phone-build/bundles';
import { findIosProblems } from '../../scripts/phone-build/ios-config';
import { readNativeConfig } from '../../scripts/phone-build/native-config';

const realConfig = readNativeConfig();
let config;
beforeEach(() => {
  config = cloneDeep(realConfig);
});

test('a push entitlement is a problem', () => {
  config.entitlements['aps-environment'] = 'development';
  expect(findIosProblems(config)).toEqual(['Unwanted entitlement: aps-environment']);
});

test('a missing background mode is a problem', () => {
  config.infoPlist.UIBackgroundModes = ['fetch'];
  expect(findIosProblems(config)).toEqual(['Missing background mode: processing']);
});

test('an app without scenes is a problem', () => {
  delete config.infoPlist.UIApplicationSceneManifest;
  expect(findIosProblems(config)).toEqual(['Missing scene manifest']);
});

test('a missing widget target is a problem', () => {
  config.iosExtensions = [];
  expect(findIosProblems(config)).toContain(`Missing widget target: ${config.appId}.widgets`);
});

test('a permission that a plugin slipped in is a problem', async () => {
  config.manifest.manifest['uses-permission'].push({
    $: { 'android:name': 'android.permission.CAMERA' },
  });
  expect(await findAndroidProblems(config)).toEqual([
    'Unwanted permission: android.permission.CAMERA',
  ]);
});

test('a library’s backup rules in place of ours are a problem', async () => {
  config.manifest.manifest.application[0].$['android:dataExtractionRules'] =
    '@xml/secure_store_data_extraction_rules';
  expect(await findAndroidProblems(config)).toContain(
    'Missing file in cloud backups: file/SQLite/log.db',
  );
});

test('a stand-in in a bundle is a problem', () => {
  const sources = ['/mobile/src/app/_layout.tsx', '/mobile/dev/stand-ins/clock.ts'];
  expect(findSourceProblems('ios', sources)).toEqual([
    'Development code in the ios bundle: /mobile/dev/stand-ins/clock.ts',
  ]);
});

test('a library’s own dev folder is no problem', () => {
  const sources = ['/mobile/src/app/_layout.tsx', '/node_modules/library/dev/index.js'];
  expect(findSourceProblems('ios', sources)).toEqual([]);
});

test('a bundle without the screens is a problem', () => {
  expect(findSourceProblems('android', ['/mobile/index.tsx'])).toEqual([
    'The android bundle lacks src/app/_layout.tsx',
  ]);
});
