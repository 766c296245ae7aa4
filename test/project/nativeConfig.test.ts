import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { runProgram } from '../support/runProgram';

let directory;
let manifest;
let infoPlist;

function readGeneratedFile(file) {
  return readFileSync(path.join(directory, file), 'utf8');
}

beforeAll(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  for (const entry of ['app.config.js', 'assets', 'plugins'])
    cpSync(entry, path.join(directory, entry), { recursive: true });
  writeFileSync(
    path.join(directory, 'package.json'),
    JSON.stringify({ ...JSON.parse(readFileSync('package.json', 'utf8')), version: '3.2.1' }),
  );
  symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
  await runProgram(['npx', 'expo', 'prebuild', directory, '--no-install'], {
    environment: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', CI: '1', APPLE_TEAM_ID: 'TEAM123456' },
    timeoutMs: 100_000,
  });
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(directory, 'android/app/src/main/AndroidManifest.xml'),
  ));
  infoPlist = plist.parse(readGeneratedFile('ios/SholaPass/Info.plist'));
});
afterAll(() => rmSync(directory, { recursive: true }));

test('both build numbers follow the version in package.json', () => {
  expect(infoPlist.CFBundleVersion).toBe('3002001');
  expect(readGeneratedFile('android/app/build.gradle')).toContain('versionCode 3002001');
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

test('the last signing configuration of an Android release is the upload key', () => {
  expect(
    readGeneratedFile('android/app/build.gradle')
      .match(/.*signingConfig .*/g)
      .at(-1),
  ).toContain('release.signingConfig = keystorePath ? signingConfigs.upload');
});

test('iOS signs for the team in the settings', () => {
  expect(readGeneratedFile('ios/SholaPass.xcodeproj/project.pbxproj')).toContain(
    'DEVELOPMENT_TEAM = TEAM123456',
  );
});

test('iOS has a scene manifest', () => {
  expect(infoPlist.UIApplicationSceneManifest).toHaveProperty('UISceneConfigurations');
});

test('iOS declares that its encryption is exempt', () => {
  expect(infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
});

test('iOS has a privacy manifest', () => {
  expect(plist.parse(readGeneratedFile('ios/SholaPass/PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: expect.arrayContaining([
      expect.objectContaining({ NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeHealth' }),
    ]),
  });
});

test("iOS pins Razorpay's pod", () => {
  expect(JSON.parse(JSON.parse(readGeneratedFile('ios/Podfile.properties.json'))['apple.extraPods'])).toEqual(
    [{ name: 'razorpay-pod', version: '1.5.2' }],
  );
});

test("iOS explains every permission in the app's own words", () => {
  const descriptions = Object.entries(infoPlist).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );
  expect(descriptions.map(([key]) => key)).toEqual(
    expect.arrayContaining([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSCalendarsUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]),
  );
  expect(descriptions.filter(([, text]) => !text.startsWith('Shola Pass'))).toEqual([]);
});

test('iOS allows background location and the notice check', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['location', 'processing']));
});
