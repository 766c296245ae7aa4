import { type Schedule, TREK_ID } from '@/domain/trail';
import type { Reader } from '../database/Reader';
import type { UnitOfWork } from '../database/UnitOfWork';

export async function readSchedule(reader: Reader): Promise<Schedule> {
  return (await reader.find('schedules', TREK_ID)) ?? { pattern: [], closuresByDate: {}, version: 0 };
}

/** Every operation that creates, closes or reopens slots calls this, which serializes them. */
export function updateSchedule(unit: UnitOfWork, schedule: Schedule, changes: Partial<Schedule> = {}): void {
  unit.set('schedules', TREK_ID, { ...schedule, ...changes, version: schedule.version + 1 });
}
