import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { toRosterEntry } from '@/domain/gate/roster';
import { createLedgerCsv, createManifestCsv, createManifestHtml } from '@/domain/office/exports';
import { createPassenger } from '../../dev/sample/party';
import { createBooking, NOW } from '../support/builders';

const NAMES = ['അർജുൻ', '=HYPERLINK("x")', '<b>Asha</b>'];
const ENTRY = toRosterEntry(
  createBooking({ passengers: NAMES.map((name, index) => createPassenger(index, { name })) }),
);

test('the manifest CSV marks its encoding, and keeps names and phone numbers as text', () => {
  const csv = createManifestCsv([ENTRY], ENTRY.date);
  expect(csv.startsWith('\uFEFF')).toBe(true);
  expect(Papa.parse(csv, { header: true }).data).toMatchObject([
    { Name: 'അർജുൻ', Contact: '(+91) 98470 12345' },
    { Name: `'=HYPERLINK("x")` },
    {},
  ]);
});

test("the manifest's page escapes names", () => {
  expect(createManifestHtml([ENTRY], ENTRY.date, NOW)).toContain('&lt;b&gt;Asha');
});

test('a refund in the ledger CSV is a negative number of rupees', () => {
  expect(
    createLedgerCsv([
      {
        at: NOW,
        amount: -50_050,
        bookingId: 'K7M49XRT',
        payer: 'Asha',
        paymentId: 'pay_1',
        refundId: 'rfnd_1',
        note: '',
      },
    ]),
  ).toContain('2030-01-10,05:00,Refund,-500.5,K7M4-9XRT,Asha,pay_1,rfnd_1');
});
