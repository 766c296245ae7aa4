import { toString as renderQrCode } from 'qrcode';
import { COLORS } from '@/constants/colors';
import {
  type Booking,
  describeFareLine,
  hasUsableTicket,
  isOrganiser,
  listReceiptRows,
} from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatContact } from '@/domain/common/contact';
import { formatRupees } from '@/domain/common/money';
import { renderDocument, renderGroup, renderTable, renderText } from '@/domain/common/printDocument';
import { formatPeople } from '@/domain/common/text';
import { formatFullDateTime } from '@/domain/common/time';
import { formatVehicle } from '@/domain/party';
import { listBriefingItems, type Trek } from '@/domain/trail';
import { describeEmergencyContact, describePassenger } from '@/features/party';
import { deviceFiles } from '@/lib/device/files';
import { TRIP_STATUS_STYLES } from './tripStatus';

// Sized so that ten passengers fit on one page of A4 or US Letter.
const PASS_STYLES = `
@page { margin: 12mm; }
body { margin: 0; font-size: 9.5pt; line-height: 1.3; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
h2, h3 { margin: 8pt 0 2pt; }
td { padding: 2pt 0; }
.pass { border: 1px solid ${COLORS.border}; border-radius: 5mm; overflow: hidden; }
.header { padding: 4mm 6mm; font-size: 12pt; color: white; background: ${COLORS.primaryDark}; }
.header h1 { color: inherit; font-size: 20pt; }
.columns { display: flex; gap: 6mm; padding: 3mm 6mm; }
.code { flex: none; text-align: center; letter-spacing: 1pt; }
.code svg { width: 58mm; margin: 0; }
.code h2, .briefing p { margin: 0; }
.briefing h3 { margin: 5pt 0 0; font-size: inherit; color: ${COLORS.primary}; }`;

async function renderPassBody(booking: Booking, trek: Trek | null): Promise<string> {
  const briefing = listBriefingItems(trek, booking.startsAt).flatMap(({ label, text }) => [
    renderText('h3', label),
    renderText('p', text),
  ]);
  return renderGroup('columns', [
    renderGroup('code', [
      await renderQrCode(booking.qrPayload, { type: 'svg' }),
      renderText('h2', formatBookingId(booking.id)),
    ]),
    renderGroup('briefing', [
      ...briefing,
      renderText('h3', 'At the gate'),
      renderText('p', "Show this code and everyone's ID."),
    ]),
  ]);
}

/** A booking without a usable ticket gives a receipt with no QR code. */
export async function exportTicketPdf(booking: Booking, trek: Trek | null): Promise<void> {
  const title = `Shola Pass ${formatBookingId(booking.id)}`;
  const passengerRows = booking.passengers.map((passenger) => [
    booking.notClearedPassengerIds.includes(passenger.id)
      ? `${passenger.name} (Not cleared)`
      : passenger.name,
    describePassenger(passenger),
  ]);
  const fareRows = booking.fareLines.map((line) => [describeFareLine(line), formatRupees(line.amount)]);
  const organiserBlocks = [
    renderTable([['Emergency contact', describeEmergencyContact(booking.emergencyContact)]]),
    renderText('h3', 'Receipt'),
    renderTable([...fareRows, ...listReceiptRows(booking, trek)]),
  ];
  const blocks = [
    renderGroup('pass', [
      renderGroup('header', [
        renderText('h1', booking.trekName),
        renderText('p', `${formatFullDateTime(booking.startsAt)} IST · ${formatPeople(booking.count)}`),
      ]),
      hasUsableTicket(booking)
        ? await renderPassBody(booking, trek)
        : renderGroup('columns', [
            renderText(
              'p',
              `Booking ${formatBookingId(booking.id)}: ${TRIP_STATUS_STYLES[booking.status].label}`,
            ),
          ]),
    ]),
    renderText('h3', 'Passengers'),
    renderTable([...passengerRows, ['Vehicle', formatVehicle(booking.vehicle)]]),
    ...(isOrganiser(booking) ? organiserBlocks : []),
    renderText('p', `Control room: ${formatContact(booking.controlRoomPhone)}. All emergencies: 112.`),
  ];
  await deviceFiles.exportPdf(title, renderDocument(title, blocks, PASS_STYLES));
}
