import { useProfileStore, useSession } from '@/core/account';
import { useDraftStore } from '@/core/booking';
import { isEmail } from '@/domain/common/contact';

/** Returns the number for the day as typed, or null if the account itself is a mobile number. */
export function useDraftMobileNumber(): string | null {
  const typedNumber = useDraftStore((state) => state.mobileNumber);
  const savedNumber = useProfileStore((state) => state.preferences.mobileNumber);
  return isEmail(useSession()?.contact ?? '') ? (typedNumber ?? savedNumber ?? '') : null;
}
