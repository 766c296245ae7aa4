import { z } from 'zod';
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
  acknowledgeOverdue: { access: 'admin', input: z.object({ bookingId: bookingIdSchema }), errors: [] },
} satisfies Record<string, OperationSpec>;

export interface GateOutputs {
  syncGateMarks: { rosterEntries: RosterEntry[] };
}
