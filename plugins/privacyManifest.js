// The union of the reasons in the manifests of React Native and the Expo modules, which are linked statically.
const REASONS_BY_API = {
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const COLLECTED_TYPES = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'Health',
  'SensitiveInfo',
  'PreciseLocation',
  'PhotosorVideos',
  'PurchaseHistory',
  'UserID',
  'DeviceID',
  'OtherUserContent',
  'OtherDataTypes',
  'CrashData',
];

module.exports = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API).map(([api, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_TYPES.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: type !== 'CrashData',
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};
