import { toString as renderQrCode } from 'qrcode';
import { type Booking, describeFareLine } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatRupees } from '@/domain/common/money';
import { renderDocument, renderTable, renderText } from '@/domain/common/printDocument';
import { formatPeople } from '@/domain/common/text';
import { formatFullDateTime } from '@/domain/common/time';
import { formatVehicle } from '@/domain/party';
import { describePassenger } from '@/features/party';
import { deviceFiles } from '@/lib/device/files';

export async function exportTicketPdf(booking: Booking): Promise<void> {
  const title = `Shola Pass ${formatBookingId(booking.id)}`;
  const passengerRows = booking.passengers.map((passenger) => [
    booking.notClearedPassengerIds.includes(passenger.id)
      ? `${passenger.name} (Not cleared)`
      : passenger.name,
    describePassenger(passenger),
  ]);
  const fareRows = booking.fareLines.map((line) => [describeFareLine(line), formatRupees(line.amount)]);

  const html = renderDocument(title, [
    renderText('h1', booking.trekName),
    renderText('p', `${formatFullDateTime(booking.startsAt)} IST · ${formatPeople(booking.count)}`),
    await renderQrCode(booking.qrPayload, { type: 'svg' }),
    renderText('h2', `Booking ID ${formatBookingId(booking.id)}`),
    renderText('p', "Show this code and everyone's ID at the gate. The whole group enters together."),
    renderText('h3', 'Passengers'),
    renderTable([...passengerRows, ['Vehicle', formatVehicle(booking.vehicle)]]),
    renderText('h3', 'Receipt'),
    renderTable([...fareRows, ['Paid', formatRupees(booking.amount)]]),
    renderText('p', `Control room: ${booking.controlRoomPhone}. All emergencies: 112.`),
  ]);
  await deviceFiles.exportPdf(title, html);
}
