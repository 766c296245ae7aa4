import { notificationAsync } from 'expo-haptics';
import { memo } from 'react';
import { View } from 'react-native';
import { Checkbox } from '@/components/Toggles';
import { warmUpVerification } from '@/core/gate';
import { createUnlistedEntry, evaluateTicket } from '@/domain/gate';
import { HeadcountFields } from './components/HeadcountFields';
import { ScanResult } from './components/ScanResult';
import { useHeadcount } from './useHeadcount';
import { describeVerdict } from './verdictText';

/** Does the one-time work of a verdict while the camera is idle, so that the first scan does not wait for it. */
export function warmUpVerdict(): void {
  const date = '2000-01-01';
  const claims = { bookingId: 'AAAAAAAA', date, slotId: '20000101-0600', count: 1 };
  warmUpVerification(claims);
  describeVerdict(evaluateTicket({ claims, entry: createUnlistedEntry(claims) }, [], 'entry', date), 0);
  // Imports are lazy, so referring to one evaluates its module.
  void [ScanResult, HeadcountFields, useHeadcount, notificationAsync];
}

/** Paper evaluates its theming, ripple and animation modules only when a checkbox is first rendered. */
export const CheckboxWarmUp = memo(function CheckboxWarmUp() {
  return (
    <View style={{ display: 'none' }}>
      <Checkbox label="" value onChange={() => {}} />
    </View>
  );
});
