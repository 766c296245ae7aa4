import { z } from 'zod';
import { noticeSchema } from '@/domain/notice/notice';
import { trekSchema } from '@/domain/trail/trek';
import { weatherSchema } from '@/domain/trail/weather';
import { createPersistedStore } from '@/lib/storage/persistence';

const trailStateSchema = z.object({
  trek: trekSchema.nullable(),
  weather: weatherSchema.nullable(),
  /** Active and coming notices, and those that ended today. */
  notices: z.array(noticeSchema),
  /** The first page of the Alerts feed, which includes ended notices. */
  latestNotices: z.array(noticeSchema),
  /** When the server last confirmed `notices`. */
  updatedAt: z.number().nullable(),
});

export const useTrailStore = createPersistedStore<z.infer<typeof trailStateSchema>>(
  'trail',
  { trek: null, weather: null, notices: [], latestNotices: [], updatedAt: null },
  (data) => trailStateSchema.safeParse(data).data,
);
