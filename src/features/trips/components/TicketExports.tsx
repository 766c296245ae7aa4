import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { PermissionDeniedBanner } from '@/components/PermissionDeniedBanner';
import { useTrailStore } from '@/core/trail';
import { type Booking, getTripStatus, hasUsableTicket } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatTime, HOUR_MS } from '@/domain/common/time';
import { getReportingTime, listBriefingItems, type Trek } from '@/domain/trail';
import { addCalendarEvent } from '@/lib/device/calendar';
import type { CalendarEvent } from '@/lib/device/contracts';
import { useAction } from '@/lib/hooks/useAction';
import { exportTicketPdf } from '../exportTicketPdf';

function toCalendarEvent(booking: Booking, trek: Trek | null): CalendarEvent {
  const briefingLines = listBriefingItems(trek, booking.startsAt).map(
    ({ label, text }) => `${label}: ${text}`,
  );
  return {
    id: `${booking.id}@sholapass`,
    title: `${booking.trekName} trek`,
    startsAt: getReportingTime(trek, booking.startsAt),
    endsAt: booking.startsAt + (trek?.durationH ?? 1) * HOUR_MS,
    location: trek?.meetingPoint ?? '',
    notes: [
      `Booking ${formatBookingId(booking.id)}. The slot starts at ${formatTime(booking.startsAt)} IST.`,
      ...briefingLines,
    ].join('\n'),
  };
}

export function TicketExports({ booking, now }: { booking: Booking; now: number }) {
  const trek = useTrailStore((state) => state.trek);
  const pdfExport = useAction(() => exportTicketPdf(booking, trek));
  const calendarExport = useAction(() => addCalendarEvent(toCalendarEvent(booking, trek)));
  return (
    <>
      <Row canWrap>
        {getTripStatus(booking, now) === 'confirmed' && (
          <Button
            label="Add to calendar"
            icon="calendar-plus"
            variant="outlined"
            isCompact
            onPress={calendarExport.run}
          />
        )}
        <Button
          label={hasUsableTicket(booking) ? 'Save as PDF' : 'Save receipt as PDF'}
          icon="file-pdf-box"
          variant="outlined"
          isCompact
          isLoading={pdfExport.isPending}
          onPress={pdfExport.run}
        />
      </Row>
      <ErrorBanner error={pdfExport.error ?? calendarExport.error} />
      {calendarExport.result === false && (
        <PermissionDeniedBanner title="Calendar access is off" message="It is needed to add your trek." />
      )}
    </>
  );
}
