import { notificationAsync } from 'expo-haptics';
import { Checkbox } from 'react-native-paper';
import { warmUpVerification } from '@/core/gate';
import { createUnlistedEntry, evaluateTicket } from '@/domain/gate';
import { ScanResult } from './components/ScanResult';
import { describeVerdict } from './verdictText';

/** Does the one-time work of a verdict while the camera is idle, so that the first scan is as quick as the rest. */
export function warmUpVerdict(): void {
  const date = '2000-01-01';
  const claims = { bookingId: 'AAAAAAAA', date, slotId: '20000101-0600', count: 1 };
  warmUpVerification(claims);
  describeVerdict(evaluateTicket({ claims, entry: createUnlistedEntry(claims) }, [], 'entry', date), 0);
  // Imports are lazy, so referring to one evaluates its module.
  void [ScanResult, Checkbox, notificationAsync];
}
