import { execFileSync } from 'node:child_process';

function introspect(variant?) {
  const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    { env },
  );
  const { android, ios } = JSON.parse(output.toString())._internal.modResults;
  const permissionsWhere = (isRemoved) =>
    android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  return { android, ios, asked: permissionsWhere(false), blocked: permissionsWhere(true) };
}

test('with no variable set it is a release: no network, microphone, location, overlay or push', () => {
  const { android, ios, asked, blocked } = introspect();
  expect(asked.join()).not.toMatch(/INTERNET|AUDIO|LOCATION|ALERT_WINDOW/);
  expect(blocked).toEqual(
    expect.arrayContaining([
      'INTERNET',
      'RECORD_AUDIO',
      'ACCESS_FINE_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'SYSTEM_ALERT_WINDOW',
    ]),
  );
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);

  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toEqual({
    UIWindowSceneSessionRoleApplication: [
      expect.objectContaining({ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }),
    ],
  });
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(android.manifest.manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'true',
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
});

test('a development build can reach Metro', () => {
  const { ios, asked } = introspect('development');
  expect(asked).toContain('INTERNET');
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
});
