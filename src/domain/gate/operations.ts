import { z } from 'zod';
import { createLineSchema, idSchema } from '@/domain/common/fields';
import { bookingIdSchema, type OperationSpec } from '@/domain/common/operation';
import { MAX_MARKS_PER_SYNC } from './gate';
import { gateMarkSchema } from './markSchema';
import type { RosterEntry } from './roster';

export const GATE_OPERATIONS = {
  syncGateMarks: {
    access: 'gate',
    isOpenToOldApps: true,
    input: z.object({ marks: z.array(gateMarkSchema).min(1).max(MAX_MARKS_PER_SYNC) }),
    errors: [],
  },
  /** For a checker whose role has been removed. It returns nothing. */
  submitLateMarks: {
    access: 'user',
    input: z.object({ marks: z.array(gateMarkSchema).min(1).max(MAX_MARKS_PER_SYNC) }),
    errors: ['rate_limited'],
  },
  reportGateSync: {
    access: 'gate',
    input: z.object({ deviceId: idSchema, unsentCount: z.int().min(0) }),
    errors: [],
  },
  confirmSafe: {
    access: 'admin',
    input: z.object({ bookingId: bookingIdSchema, note: createLineSchema(200, 'Say how you know') }),
    errors: [],
  },
  acknowledgeOverdue: { access: 'admin', input: z.object({ bookingId: bookingIdSchema }), errors: [] },
} satisfies Record<string, OperationSpec>;

export interface GateOutputs {
  syncGateMarks: { rosterEntries: RosterEntry[] };
}
