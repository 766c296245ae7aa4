import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'MapLibreMap',
  Camera: 'MapLibreCamera',

  TransformRequestManager: { addHeader: jest.fn() },
}));
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => ({ __esModule: true, default: 'Icon' }));
jest.mock('react-native-razorpay', () => ({ __esModule: true, default: { open: jest.fn() } }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'iVBORw0KGgo=' }));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

// jest-expo has no mock of this package's Android modules, so it cannot be mocked automatically.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6, MAX: 7 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

// Automatic mocks keep each library's real export names, so a call to a missing function fails.
jest.mock('expo-background-task');
jest.mock('expo-brightness');
jest.mock('expo-calendar/legacy');
jest.mock('expo-haptics');
jest.mock('expo-image-picker');
jest.mock('expo-keep-awake');
jest.mock('expo-linking');
jest.mock('expo-location');
jest.mock('expo-print');
jest.mock('expo-sharing');
jest.mock('expo-task-manager');

jest.mock('@/lib/firebase/firestore', () => jest.requireActual('./fakeFirestore'));
jest.mock('@/lib/firebase/callables', () => jest.requireActual('./fakeCallables'));
jest.mock('@/lib/firebase/firebase', () => ({ setFirebaseSettings() {} }));
jest.mock('@/lib/firebase/auth', () => ({
  getIdToken: async () => ({ token: 'token', claimedRole: 'trekker' }),
  signInWithToken: jest.fn(),
  subscribeToAuthUser: jest.fn(),
  clearCredentials: jest.fn(),
}));
