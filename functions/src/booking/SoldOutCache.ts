import type { Slot } from '@/domain/trail/slot';
import { selectSlotHolds } from '../database/queries';
import type { Reader } from '../database/Reader';

const MAX_AGE_MS = 500;
const MIN_SHORTAGE_COUNT = 10;
// Above this, listing the holders costs more reads than the cache saves.
const MAX_HELD_COUNT = 200;

interface Entry {
  expiresAt: number;
  shortageCount: number;
  snapshot?: { slot: Slot; holderIds: Set<string> };
}

/**
 * Sheds the load of a rush: after MIN_SHORTAGE_COUNT requests have found a slot short of capacity,
 * later ones are refused without a read for MAX_AGE_MS. A cached slot never grants a hold.
 */
export class SoldOutCache {
  private readonly entriesBySlotId = new Map<string, Entry>();

  constructor(private readonly reader: Reader) {}

  /** Returns null for a holder, whose request is a repeat or frees capacity of its own. */
  findSlot(slotId: string, userId: string, now: number): Slot | null {
    const snapshot = this.findEntry(slotId, now)?.snapshot;
    return snapshot && !snapshot.holderIds.has(userId) ? snapshot.slot : null;
  }

  async recordShortage(slot: Slot, now: number): Promise<void> {
    const entry = this.findEntry(slot.id, now) ?? { expiresAt: now + MAX_AGE_MS, shortageCount: 0 };
    this.entriesBySlotId.set(slot.id, entry);
    entry.shortageCount += 1;
    if (entry.shortageCount !== MIN_SHORTAGE_COUNT || slot.held > MAX_HELD_COUNT) return;
    const holds = await this.reader.list(selectSlotHolds(slot.id));
    entry.snapshot = { slot, holderIds: new Set(holds.map((hold) => hold.userId)) };
  }

  private findEntry(slotId: string, now: number): Entry | undefined {
    const entry = this.entriesBySlotId.get(slotId);
    return entry && entry.expiresAt > now ? entry : undefined;
  }
}
