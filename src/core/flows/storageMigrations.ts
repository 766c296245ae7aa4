import { READ_MARKS_OUTBOX } from '@/core/alert';
import { GATE_MARK_OUTBOX } from '@/core/gate';
import { ACKNOWLEDGEMENT_OUTBOX } from '@/core/notice';
import { PAYMENT_OUTBOX, type PendingPayment } from '@/core/payment';
import { SOS_OUTBOX } from '@/core/sos';
import type { ReadMarks } from '@/domain/alert';
import { parseGateMark } from '@/domain/gate';
import type { SosRequest } from '@/domain/sos';
import { createOutboxEntry } from '@/lib/outbox/outboxStore';
import { parseItems } from '@/lib/parser';
import type { StorageMigration } from '@/lib/storage/storage';

interface Format1Alerts {
  readMarks: ReadMarks;
  hasUnsentReadMarks: boolean;
  acknowledgementsByNotice: Record<string, { revision: number; isSent: boolean }>;
}

interface Format1Sos {
  sosByBooking: Record<string, { request: SosRequest; isSent: boolean }>;
}

/** Format 1 kept each kind of unsent work in its own entry, and notices with the trek. */
export const STORAGE_MIGRATIONS: StorageMigration[] = [
  {
    fromVersion: 1,
    keyPattern: /^users\/([^/]+)\/sos$/,
    migrate: (data, [key, userId = '']) => [
      [key, data],
      ...Object.values((data as Format1Sos).sosByBooking)
        .filter(({ isSent }) => !isSent)
        .map(({ request }) => createOutboxEntry(SOS_OUTBOX, request.sosId, request, userId)),
    ],
  },
  {
    fromVersion: 1,
    keyPattern: /^gateMarks$/,
    migrate: (data) =>
      parseItems((data as { marks: unknown }).marks, parseGateMark).map((mark) =>
        createOutboxEntry(GATE_MARK_OUTBOX, mark.id, mark, null),
      ),
  },
  {
    fromVersion: 1,
    keyPattern: /^users\/([^/]+)\/payment$/,
    migrate(data, [, userId = '']) {
      const { pending } = data as { pending: PendingPayment | null };
      return pending ? [createOutboxEntry(PAYMENT_OUTBOX, pending.bookingId, pending, userId)] : [];
    },
  },
  {
    fromVersion: 1,
    keyPattern: /^users\/(?!guest\/)([^/]+)\/alerts$/,
    migrate(data, [key, userId = '']) {
      const { readMarks, hasUnsentReadMarks, acknowledgementsByNotice } = data as Format1Alerts;
      const acknowledgements = Object.entries(acknowledgementsByNotice);
      const revisionsByNotice = Object.fromEntries(
        acknowledgements.map(([noticeId, { revision }]) => [noticeId, revision]),
      );
      return [
        [key, data],
        [`users/${userId}/acknowledgements`, { revisionsByNotice }],
        ...(hasUnsentReadMarks ? [createOutboxEntry(READ_MARKS_OUTBOX, 'all', readMarks, userId)] : []),
        ...acknowledgements
          .filter(([, { isSent }]) => !isSent)
          .map(([noticeId, { revision }]) =>
            createOutboxEntry(ACKNOWLEDGEMENT_OUTBOX, noticeId, { noticeId, revision }, userId),
          ),
      ];
    },
  },
  {
    fromVersion: 1,
    keyPattern: /^trail$/,
    migrate: (data) => [
      ['trail', data],
      ['notices', data],
    ],
  },
];
