import { execFileSync } from 'node:child_process';

/** The Android manifest and the Info.plist that `expo prebuild` would write. */
function introspectNativeFiles() {
  const json = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, APP_VARIANT: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  const { android, ios } = JSON.parse(json)._internal.modResults;
  return { manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

function listPermissions(manifest, { isRemoved }: { isRemoved: boolean }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

const { manifest, infoPlist } = introspectNativeFiles();

test('requests only the permissions for biometrics and haptics', () => {
  expect(listPermissions(manifest, { isRemoved: false })).toEqual([
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('removes the network and storage permissions that libraries merge into the manifest', () => {
  expect(listPermissions(manifest, { isRemoved: true })).toEqual(
    expect.arrayContaining([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'WRITE_EXTERNAL_STORAGE',
    ]),
  );
});

test('disables Android backup and device transfer', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/no_data_extraction',
  });
});

test('disables over-the-air updates', () => {
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
  });
});

test('explains the use of Face ID', () => {
  expect(infoPlist.NSFaceIDUsageDescription).toBe('Face ID unlocks your farm’s books.');
});
