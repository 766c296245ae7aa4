import { z } from 'zod';
import { noticeSchema } from '../models/notice';
import { trekSchema } from '../models/trek';
import { weatherSchema } from '../models/weather';
import { createPersistedStore } from './persistence';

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
