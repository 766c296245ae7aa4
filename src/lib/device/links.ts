import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** A browser has no link to its own permission settings. */
export const CAN_OPEN_SETTINGS = Platform.OS !== 'web';

export function openAppSettings(): void {
  void openSettings();
}

export async function openDialler(phone: string): Promise<void> {
  await openURL(`tel:${phone}`);
}

export async function openMailDraft(address: string): Promise<void> {
  await openURL(`mailto:${encodeURIComponent(address)}`);
}

export async function openSmsDraft(phone: string, text: string): Promise<void> {
  await openURL(`sms:${phone}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(text)}`);
}
