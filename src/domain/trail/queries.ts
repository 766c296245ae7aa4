import type { QuerySpec } from '@/domain/common/query';
import type { Slot } from './slot';
import type { WaitlistEntry } from './waitlist';

export function selectSlots(firstDate: string, lastDate: string): QuerySpec<'slots', keyof Slot> {
  return {
    collection: 'slots',
    filters: [
      ['date', '>=', firstDate],
      ['date', '<=', lastDate],
    ],
  };
}

export function selectWaitlistEntries(userId: string): QuerySpec<'waitlistEntries', keyof WaitlistEntry> {
  return { collection: 'waitlistEntries', filters: [['userId', '==', userId]] };
}
