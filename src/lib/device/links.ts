import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { isEmail } from '@/domain/common/contact';

/** A browser has no link to its own permission settings. */
export const CAN_OPEN_SETTINGS = Platform.OS !== 'web';

export function openAppSettings(): void {
  void openSettings();
}

/** Starts a call to a phone number, or a mail to an e-mail address. */
export async function openContact(contact: string): Promise<void> {
  await openURL(isEmail(contact) ? `mailto:${encodeURIComponent(contact)}` : `tel:${contact}`);
}

export async function openSmsDraft(phone: string, text: string): Promise<void> {
  await openURL(`sms:${phone}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(text)}`);
}
