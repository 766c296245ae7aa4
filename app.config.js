const path = require('node:path');
const { version } = require('./package.json');
const privacyManifests = require('./plugins/privacyManifest');

const PRIMARY_COLOR = '#2E7D32';
const CAMERA_PURPOSE = 'Shola Pass uses the camera to photograph an ID and to scan tickets at the gate.';
// 2.1.3 gives 2001003, so every new version is a higher build for both stores.
const BUILD_NUMBER = version.split('.').reduce((total, part) => total * 1000 + Number(part), 0);
const APPLICATION_ID = process.env.APPLICATION_ID || 'app.sholapass';

/** @type {(context: import('expo/config').ConfigContext) => import('expo/config').ExpoConfig} */
module.exports = function createConfig({ projectRoot }) {
  // Relative to the project, so that another project can extend this configuration.
  const resolveFile = (file) => `./${path.relative(projectRoot, path.join(__dirname, file))}`;
  return {
    name: 'Shola Pass',
    slug: 'shola-pass',
    scheme: 'sholapass',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: resolveFile('assets/icon.png'),
    web: { output: 'single', favicon: resolveFile('assets/icon.png'), themeColor: PRIMARY_COLOR },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      appleTeamId: process.env.APPLE_TEAM_ID || undefined,
      // The app uses only HTTPS and signature checks, which are exempt.
      config: { usesNonExemptEncryption: false },
      privacyManifests,
      supportsTablet: true,
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      infoPlist: {
        // The payment sheet checks which UPI apps are installed.
        LSApplicationQueriesSchemes: ['tez', 'phonepe', 'paytmmp'],
        RCTAsyncStorageExcludeFromBackup: true,
      },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: { foregroundImage: resolveFile('assets/adaptive-icon.png'), backgroundColor: '#14451C' },
      allowBackup: false,
      // Without this permission, Android 12 and later may deliver a reminder late.
      permissions: ['SCHEDULE_EXACT_ALARM'],
      blockedPermissions: [
        'READ_CALENDAR',
        'WRITE_CALENDAR',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_SETTINGS',
      ].map((name) => `android.permission.${name}`),
    },
    plugins: [
      '@maplibre/maplibre-react-native',
      'expo-background-task',
      // react-native-razorpay leaves its pod unpinned. This is the version that its own sample app locks.
      [
        'expo-build-properties',
        { ios: { enableSceneSupport: true, extraPods: [{ name: 'razorpay-pod', version: '1.5.2' }] } },
      ],
      [
        'expo-calendar',
        {
          calendarPermission: 'Shola Pass adds your trek to your calendar when you ask it to.',
          // expo-calendar checks this permission when it loads, so the text must exist. It is never requested.
          remindersPermission: 'Shola Pass does not read your reminders.',
        },
      ],
      [
        'expo-camera',
        { cameraPermission: CAMERA_PURPOSE, microphonePermission: false, recordAudioAndroid: false },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_PURPOSE,
          microphonePermission: false,
          photosPermission: 'Shola Pass reads only the photo of an ID that you choose.',
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Shola Pass shows where you are on the trail and sends your position with an SOS. If you turn sharing on, it also sends your position every 5 minutes until you exit.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // The App Store requires this text because expo-location links Core Motion. It is never requested.
          motionUsagePermission: 'Shola Pass does not read your motion activity.',
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: false,
          isAndroidForegroundServiceEnabled: true,
        },
      ],
      ['expo-notifications', { icon: resolveFile('assets/notification-icon.png'), color: PRIMARY_COLOR }],
      [
        'expo-splash-screen',
        { image: resolveFile('assets/splash.png'), imageWidth: 160, backgroundColor: '#FAFCFA' },
      ],
      resolveFile('plugins/withoutDeviceTransfer.js'),
      resolveFile('plugins/withReleaseSigning.js'),
    ],
  };
};
