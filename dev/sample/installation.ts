import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@/domain/common/time';
import type { Notice } from '@/domain/notice/notice';
import type { NoticeContent } from '@/domain/notice/noticeSchema';
import { MAX_PARTY_SIZE } from '@/domain/party/passenger';
import { createSlot } from '@/domain/trail/slot';
import { createAdministrator } from '../../functions/src/system/installation';
import { SAMPLE_CONTACTS } from '../constants';
import { type Actor, type Backend, createActor } from './Actor';
import { createParty } from './party';
import { SAMPLE_PATTERN } from './trek';

export function getSlotId(date: string, startTime = '06:00'): string {
  return createSlot(date, { startTime, quota: 0 }).id;
}

/** Creates the staff accounts, the trek and 30 days of empty slots. */
export async function installTrek(backend: Backend): Promise<{ admin: Actor; gate: Actor }> {
  await createAdministrator(backend.context.database, SAMPLE_CONTACTS.admin);
  const admin = await createActor(backend, SAMPLE_CONTACTS.admin);
  await admin.saveTrek();
  await admin.savePattern(SAMPLE_PATTERN);
  await admin.call('setRole', { contact: SAMPLE_CONTACTS.gate, role: 'gate' });
  return { admin, gate: await createActor(backend, SAMPLE_CONTACTS.gate) };
}

/** Books `passengerCount` passengers on `slotId` in parties of the maximum size. */
export async function fillSlot(backend: Backend, slotId: string, passengerCount: number): Promise<void> {
  const actor = await createActor(backend, 'club@example.com');
  for (let remainingCount = passengerCount; remainingCount > 0; remainingCount -= MAX_PARTY_SIZE) {
    await actor.bookSlot(slotId, createParty(Math.min(remainingCount, MAX_PARTY_SIZE)));
  }
}

export function createNoticeContent(now: number, overrides: Partial<NoticeContent> = {}): NoticeContent {
  return {
    type: 'notice',
    severity: 'info',
    title: 'Carry two litres of water each',
    body: 'The stream above Rhodo Valley is dry.',
    advice: 'Fill your bottles at base camp.',
    startsAt: now,
    endsAt: now + 7 * DAY_MS,
    sighting: null,
    ...overrides,
  };
}

export function publishNotice(admin: Actor, content: NoticeContent): Promise<Notice> {
  return admin.call('saveNotice', {
    requestId: randomUUID(),
    noticeId: randomUUID(),
    baseRevision: 0,
    content,
    shouldNotify: true,
  });
}
