import { z } from 'zod';
import {
  createNoticeNotification,
  mergeReadMarks,
  notificationSchema,
  type ReadMarks,
  readMarksSchema,
} from '@/domain/alert/notification';
import type { Notice } from '@/domain/notice/notice';
import { createPersistedStore } from '@/lib/storage/persistence';

const alertStateSchema = z.object({
  personalAlerts: z.array(notificationSchema),
  readMarks: readMarksSchema,
  hasUnsentReadMarks: z.boolean(),
  acknowledgementsByNotice: z.record(z.string(), z.object({ revision: z.int(), isSent: z.boolean() })),
});

export const useAlertStore = createPersistedStore<z.infer<typeof alertStateSchema>>(
  'alerts',
  {
    personalAlerts: [],
    readMarks: { allReadAt: 0, readIds: [] },
    hasUnsentReadMarks: false,
    acknowledgementsByNotice: {},
  },
  (data) => alertStateSchema.safeParse(data).data,
);

export function addReadMarks(marks: Partial<ReadMarks>): void {
  const { readMarks } = useAlertStore.getState();
  const mergedMarks = mergeReadMarks(readMarks, { allReadAt: 0, readIds: [], ...marks });
  if (JSON.stringify(mergedMarks) === JSON.stringify(readMarks)) return;
  void useAlertStore.update({ readMarks: mergedMarks, hasUnsentReadMarks: true });
}

/** Never replaces a newer revision, or a sent acknowledgement of the same revision. */
export function storeAcknowledgement(noticeId: string, revision: number, isSent: boolean): void {
  const { acknowledgementsByNotice } = useAlertStore.getState();
  const existing = acknowledgementsByNotice[noticeId];
  if (existing && (existing.revision > revision || (existing.revision === revision && existing.isSent)))
    return;
  void useAlertStore.update({
    acknowledgementsByNotice: { ...acknowledgementsByNotice, [noticeId]: { revision, isSent } },
  });
}

export function acknowledgeNotice(notice: Notice): void {
  storeAcknowledgement(notice.id, notice.notifiedRevision, false);
  addReadMarks({ readIds: [createNoticeNotification(notice).id] });
}
