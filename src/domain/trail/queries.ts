import type { QuerySpec } from '@/domain/common/query';
import type { Slot } from './slot';

export function selectSlots(firstDate: string, lastDate: string): QuerySpec<'slots', keyof Slot> {
  return {
    collection: 'slots',
    filters: [
      ['date', '>=', firstDate],
      ['date', '<=', lastDate],
    ],
  };
}
