import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useBooking } from '@/core/booking/useBookings';
import { loadDeclarationRecord } from '@/core/declaration/declarationRecordStore';

export function useDeclarationRecord(bookingId: string) {
  const { data: booking, error: bookingError } = useBooking(bookingId);
  const { data, error, refetch } = useQuery({
    queryKey: ['declarationRecord', bookingId, booking?.declarationIds],
    queryFn: booking ? () => loadDeclarationRecord(booking) : skipToken,
    placeholderData: keepPreviousData,
  });
  return { booking, record: { data, error: bookingError ?? error, refetch: booking && refetch } };
}
