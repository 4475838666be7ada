import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

function introspect(variant) {
  const args = ['scripts/expo.mjs', 'config', '--type', 'introspect', '--json'];
  const { android, ios } = JSON.parse(execFileSync(process.execPath, args, { env: { ...process.env, APP_VARIANT: variant } }))._internal
    .modResults;
  return { manifest: android.manifest.manifest, ...ios };
}

/** What is left after Gradle merges in each library's own manifest. */
function permissionsOf({ manifest }) {
  const listed = manifest['uses-permission'].map(({ $ }) => $);
  const fromLibraries = readdirSync('node_modules')
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((file) => existsSync(file))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/uses-permission\s+android:name="(.*?)"/g)].map(([, name]) => name));
  const removed = listed.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name']);
  const all = new Set([...listed.map((entry) => entry['android:name']), ...fromLibraries]);
  return [...all]
    .filter((name) => !removed.includes(name))
    .map((name) => name.split('.').at(-1))
    .sort();
}

const release = introspect('release');

test('an Android release asks only for what its features need, and cannot reach the internet', () => {
  expect(permissionsOf(release)).toEqual([
    'POST_NOTIFICATIONS',
    'READ_CONTACTS',
    'RECEIVE_BOOT_COMPLETED',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('a development build can still reach the bundler', () => {
  expect(permissionsOf(introspect('development'))).toContain('INTERNET');
});

test('Android backup and phone-to-phone transfer are off', () => {
  expect(release.manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/nothing_leaves',
  });
});

test('iOS has no push entitlement, no background modes and no arbitrary loads', () => {
  expect(release.entitlements).toEqual({});
  expect(release.infoPlist.UIBackgroundModes).toBeUndefined();
  expect(release.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false });
});

test('iOS asks for two things, in plain words', () => {
  expect(Object.fromEntries(Object.entries(release.infoPlist).filter(([key]) => key.endsWith('UsageDescription')))).toEqual({
    NSContactsUsageDescription: expect.stringContaining('stays on this phone'),
    NSFaceIDUsageDescription: expect.stringContaining('unlock your plan'),
  });
});

test('a built app carries every font that the screens name', () => {
  const files = [...readFileSync('config/fontFiles.ts', 'utf8').matchAll(/[\w]+\.ttf/g)].map(([file]) => file);
  expect(release.infoPlist.UIAppFonts).toEqual(files);
});
