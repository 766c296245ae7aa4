import { formatRupees } from '@/domain/common/money';
import { formatDate, toTrailDate } from '@/domain/common/time';
import { describeRefund } from '@/domain/payment';
import type { Trek } from '@/domain/trail';
import type { Booking } from './booking';

/** The rows of the receipt in the app, the PDF and the e-mail. */
export function listReceiptRows(booking: Booking, trek: Trek | null): [label: string, value: string][] {
  const rows: [string, string][] = [
    ['Sold by', booking.operatorName || (trek?.operatorName ?? '')],
    ['Paid by', `${booking.leadName}, ${booking.leadContact}`],
  ];
  for (const { id, amount, paidAt = booking.confirmedAt ?? booking.createdAt } of booking.payments) {
    rows.push([`Payment ${id}, ${formatDate(toTrailDate(paidAt), 'd LLL yyyy')}`, formatRupees(amount)]);
  }
  for (const refund of booking.refunds) {
    rows.push([
      `Refund, ${formatDate(toTrailDate(refund.createdAt), 'd LLL yyyy')} (${describeRefund(refund).label.toLowerCase()})`,
      formatRupees(refund.amount),
    ]);
  }
  return rows;
}
