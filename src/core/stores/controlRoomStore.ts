import { create } from 'zustand';
import type { RosterEntry } from '../models/roster';
import type { SosEvent } from '../models/sos';

interface ControlRoomState {
  /** Undefined until the server has answered. */
  unresolvedEvents: SosEvent[] | undefined;
  overdueEntries: RosterEntry[];
}

export const useControlRoomStore = create<ControlRoomState>(() => ({
  unresolvedEvents: undefined,
  overdueEntries: [],
}));
