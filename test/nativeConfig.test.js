import { execFileSync } from 'node:child_process';

let nativeConfig;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  nativeConfig = JSON.parse(output)._internal.modResults;
});

test('Android backup is off', () => {
  expect(nativeConfig.android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('the ledger is excluded from iCloud backup', () => {
  expect(nativeConfig.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test("Android's database limit is 512 MB", () => {
  expect(nativeConfig.android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
});

describe('the release manifest', () => {
  function listPermissions({ isRemoved }) {
    return nativeConfig.android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  }

  test('requests only the vibration permission', () => {
    expect(listPermissions({ isRemoved: false })).toEqual(['VIBRATE']);
  });

  test.each(['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'])(
    'removes %s if a library requests it',
    (permission) => {
      expect(listPermissions({ isRemoved: true })).toContain(permission);
    },
  );
});
