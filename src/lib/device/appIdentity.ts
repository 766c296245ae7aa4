import { applicationId } from 'expo-application';
import { Platform } from 'react-native';

/** The headers that a Google API key restricted to this app needs. A browser sends its referrer instead. */
export function createAppIdentityHeaders(androidCertificateSha1 = ''): Record<string, string> {
  if (!applicationId) return {};
  if (Platform.OS === 'ios') return { 'X-Ios-Bundle-Identifier': applicationId };
  // keytool and the Play Console print the fingerprint with colons. The header takes bare hex digits.
  const fingerprint = androidCertificateSha1.replace(/[\s:]/g, '').toUpperCase();
  return fingerprint ? { 'X-Android-Package': applicationId, 'X-Android-Cert': fingerprint } : {};
}
