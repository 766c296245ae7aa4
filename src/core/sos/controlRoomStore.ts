import { create } from 'zustand';
import type { RosterEntry } from '@/domain/gate/roster';
import type { SosEvent } from '@/domain/sos/sos';

interface ControlRoomState {
  /** Undefined until the server has answered. */
  unresolvedEvents: SosEvent[] | undefined;
  overdueEntries: RosterEntry[];
}

export const useControlRoomStore = create<ControlRoomState>(() => ({
  unresolvedEvents: undefined,
  overdueEntries: [],
}));
