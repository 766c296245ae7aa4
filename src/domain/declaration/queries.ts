import type { QuerySpec } from '@/domain/common/query';
import type { Declaration } from './declaration';

export function selectBookingDeclarations(
  userId: string,
  bookingId: string,
): QuerySpec<'declarations', keyof Declaration> {
  return {
    collection: 'declarations',
    filters: [
      ['userId', '==', userId],
      ['bookingId', '==', bookingId],
    ],
  };
}
