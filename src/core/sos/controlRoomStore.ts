import { create } from 'zustand';
import { presentNotifications } from '@/core/alert';
import { announceOverdueGroups } from '@/core/gate';
import { subscribeToQuery } from '@/core/server';
import { createStaffNotification } from '@/domain/alert';
import { type RosterEntry, selectOverdueRoster } from '@/domain/gate';
import { selectUnresolvedSosEvents, type SosEvent } from '@/domain/sos';
import { combineDisposers, type Disposer } from '@/lib/worker';

interface ControlRoomState {
  /** Undefined until the server has answered. */
  unresolvedEvents: SosEvent[] | undefined;
  overdueEntries: RosterEntry[];
}

export const useControlRoomStore = create<ControlRoomState>(() => ({
  unresolvedEvents: undefined,
  overdueEntries: [],
}));

export function startControlRoomSync(): Disposer {
  return combineDisposers([
    subscribeToQuery(selectUnresolvedSosEvents(), (unresolvedEvents) => {
      useControlRoomStore.setState({ unresolvedEvents });
      const notifications = unresolvedEvents.map((event) =>
        createStaffNotification({ kind: 'sos', id: event.id }, event, event.createdAt),
      );
      void presentNotifications(notifications);
    }),
    subscribeToQuery(selectOverdueRoster(), (overdueEntries) => {
      useControlRoomStore.setState({ overdueEntries });
      announceOverdueGroups(overdueEntries);
    }),
    () => useControlRoomStore.setState(useControlRoomStore.getInitialState()),
  ]);
}
