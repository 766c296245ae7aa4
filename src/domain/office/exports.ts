import Papa from 'papaparse';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatContact } from '@/domain/common/contact';
import { PAISE_PER_RUPEE } from '@/domain/common/money';
import { renderDocument, renderTable, renderText } from '@/domain/common/printDocument';
import { formatPeople } from '@/domain/common/text';
import { formatDate, formatDateTime, formatTime, toTrailDate } from '@/domain/common/time';
import type { RosterEntry } from '@/domain/gate';
import { formatIdSummary, formatRegistration } from '@/domain/party';
import { getSlotTime } from '@/domain/trail';
import type { LedgerRow } from './office';

/** The byte order mark makes Excel read UTF-8. Text that could start a formula gets a leading apostrophe. */
function toCsv(rows: (string | number)[][]): string {
  return `\uFEFF${Papa.unparse(rows, { escapeFormulae: true })}`;
}

/** Excel would turn +919847012345 into 9.2E+11. With its code in brackets, a number stays text. */
function toCellContact(contact: string): string {
  return formatContact(contact).replace(/^(\+\d+) /, '($1) ');
}

export function createLedgerCsv(rows: readonly LedgerRow[]): string {
  return toCsv([
    [
      'Date',
      'Time (IST)',
      'Type',
      'Amount (INR)',
      'Booking',
      'Name',
      'Razorpay payment ID',
      'Razorpay refund ID',
      'Note',
    ],
    ...rows.map(({ at, amount, bookingId, payer, paymentId, refundId, note }) => [
      toTrailDate(at),
      formatTime(at, 'HH:mm'),
      amount < 0 ? 'Refund' : 'Payment',
      amount / PAISE_PER_RUPEE,
      formatBookingId(bookingId),
      payer,
      paymentId,
      refundId,
      note,
    ]),
  ]);
}

const MANIFEST_HEADINGS = ['Slot', 'Booking', 'Name', 'Age', 'ID', 'Note', 'Contact', 'Vehicle', 'In', 'Out'];

/** One row for each passenger with a valid ticket on `date`. */
function listManifestRows(entries: readonly RosterEntry[], date: string): string[][] {
  return entries
    .filter((entry) => entry.date === date && entry.status !== 'cancelled')
    .sort((first, second) => (first.slotId + first.leadName < second.slotId + second.leadName ? -1 : 1))
    .flatMap((entry) =>
      entry.passengers.map(({ id, name, age, idType, idLastFour, isCleared }) => {
        const adult = entry.passengers.find((passenger) => passenger.id === entry.responsibleAdultIds[id]);
        const isAdmitted = entry.admittedIds.includes(id);
        return [
          getSlotTime(entry.slotId),
          formatBookingId(entry.id),
          name,
          String(age),
          formatIdSummary(idType, idLastFour),
          [!isCleared && 'Not cleared', adult && `With ${adult.name}`].filter(Boolean).join('. '),
          toCellContact(entry.leadContact),
          formatRegistration(entry.vehicle?.regNumber ?? ''),
          isAdmitted ? 'Yes' : '',
          isAdmitted && !entry.onTrailIds.includes(id) ? 'Yes' : '',
        ];
      }),
    );
}

export function createManifestCsv(entries: readonly RosterEntry[], date: string): string {
  return toCsv([MANIFEST_HEADINGS, ...listManifestRows(entries, date)]);
}

const MANIFEST_STYLES = `
@page { margin: 10mm; }
body { font-size: 8.5pt; overflow-wrap: break-word; }
tr { break-inside: avoid; }
tr:first-child { font-weight: bold; }
td { padding: 3pt; border: 1px solid #878E88; }
td:nth-child(2) { white-space: nowrap; }`;

export function createManifestHtml(entries: readonly RosterEntry[], date: string, now: number): string {
  const title = `Manifest for ${formatDate(date)}`;
  const rows = listManifestRows(entries, date);
  const summary = `${formatPeople(rows.length)}, as of ${formatDateTime(now)} IST. Later bookings and changes are not on this list.`;
  return renderDocument(
    title,
    [renderText('h1', title), renderText('p', summary), renderTable([MANIFEST_HEADINGS, ...rows])],
    MANIFEST_STYLES,
  );
}
