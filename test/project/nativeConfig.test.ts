import { beforeAll, expect, test } from 'vitest';
import { runProgram } from '../support/runProgram';

let manifest;
let infoPlist;

beforeAll(async () => {
  const output = await runProgram(['npx', 'expo', 'config', '--type', 'introspect', '--json'], {
    environment: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
  const { android, ios } = JSON.parse(output)._internal.modResults;
  manifest = android.manifest.manifest;
  infoPlist = ios.infoPlist;
});

test('Android requests only the permissions that the app uses', () => {
  const permissions = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(permissions.map(({ $ }) => $['android:name'].replace('android.permission.', '')).toSorted()).toEqual(
    [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ],
  );
});

test('Android excludes app data from backup and device transfer', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test('iOS explains the camera and location permissions', () => {
  expect(infoPlist).toMatchObject({
    NSCameraUsageDescription: expect.stringContaining('scan tickets'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('SOS'),
  });
});

test('iOS allows background location and the notice check', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['location', 'processing']));
});
