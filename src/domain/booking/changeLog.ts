import { formatDateTime } from '@/domain/common/time';
import { formatVehicle } from '@/domain/party';
import type { Booking } from './booking';

const MAX_ENTRY_COUNT = 100;

function listChanges(previous: Booking, next: Booking): string[] {
  const passengerChanges = [...new Set([...previous.passengerIds, ...next.passengerIds])].map(
    (passengerId) => {
      const [before, after] = [previous, next].map(({ passengers }) =>
        passengers.find(({ id }) => id === passengerId),
      );
      if (!before || !after) return before ? `${before.name} left the party` : `${after?.name} took a place`;
      if (before.name !== after.name) return `${before.name} corrected to ${after.name}`;
      if (!before.idNumber.endsWith(after.idNumber)) return `ID number of ${after.name} corrected`;
      return !previous.companionUserIds[passengerId] && next.companionUserIds[passengerId]
        ? `${after.name} joined by invitation`
        : '';
    },
  );
  return [
    previous.slotId === next.slotId
      ? ''
      : `Moved from ${formatDateTime(previous.startsAt)} to ${formatDateTime(next.startsAt)}`,
    ...passengerChanges,
    formatVehicle(previous.vehicle) === formatVehicle(next.vehicle)
      ? ''
      : `Vehicle: ${formatVehicle(next.vehicle)}`,
    next.emergencyContact && previous.emergencyContact?.phone !== next.emergencyContact.phone
      ? 'Emergency contact changed'
      : '',
  ].filter(Boolean);
}

export function extendChangeLog(previous: Booking, next: Booking, at: number): Booking['changeLog'] {
  return [...previous.changeLog, ...listChanges(previous, next).map((text) => ({ at, text }))].slice(
    -MAX_ENTRY_COUNT,
  );
}
