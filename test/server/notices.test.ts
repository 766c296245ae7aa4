import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { HOUR_MS } from '@/domain/common/time';
import { createNoticeContent, publishNotice } from '../../dev/sample/installation';
import { distributeNoticeTask } from '../../functions/src/notice/distribution';
import { FUTURE_SLOT, MOBILE_NUMBER, NOW, OTHER_SLOT, TODAY_SLOT } from '../support/builders';
import { expectRejection, test } from '../support/serverFixture';

const INFO = createNoticeContent(NOW);
const CRITICAL = createNoticeContent(NOW, { severity: 'critical', title: 'Wildfire on the ridge' });

function editNotice(server, notice, content, shouldNotify = false) {
  return server.admin.call('saveNotice', {
    requestId: randomUUID(),
    noticeId: notice.id,
    baseRevision: notice.revision,
    content,
    shouldNotify,
  });
}

async function listNoticeMessages(server, subject = CRITICAL.title) {
  await server.drainTasks();
  return server.fakes.inbox.messages.filter((message) => message.subject === subject);
}

describe('publishing', () => {
  test('a double tap pushes once', async ({ server }) => {
    const input = {
      requestId: 'same',
      noticeId: 'notice-1',
      baseRevision: 0,
      content: INFO,
      shouldNotify: true,
    };
    await Promise.all([server.admin.call('saveNotice', input), server.admin.call('saveNotice', input)]);
    await server.drainTasks();
    expect(server.push.sentMessages).toHaveLength(1);
  });

  test('an edit of an outdated revision is refused', async ({ server }) => {
    const notice = await publishNotice(server.admin, INFO);
    await editNotice(server, notice, { ...INFO, title: 'First edit' });
    await expectRejection(editNotice(server, notice, { ...INFO, title: 'Second edit' }), 'edit_conflict');
  });

  test('an edit keeps the earlier revision', async ({ server }) => {
    await editNotice(server, await publishNotice(server.admin, INFO), { ...INFO, title: 'Edited' });
    expect((await server.listDocuments('noticeRevisions')).map(({ title }) => title)).toEqual([
      INFO.title,
      'Edited',
    ]);
  });

  test('a silent edit does not notify', async ({ server }) => {
    const edited = await editNotice(server, await publishNotice(server.admin, INFO), {
      ...INFO,
      title: 'Edited',
    });
    expect(edited).toMatchObject({ revision: 2, notifiedRevision: 1, changedFields: ['title'] });
  });

  test('a rise in severity always notifies', async ({ server }) => {
    const edited = await editNotice(server, await publishNotice(server.admin, INFO), {
      ...INFO,
      severity: 'warning',
    });
    expect(edited.notifiedRevision).toBe(2);
  });

  test('the preview counts only bookings inside the period', async ({ server }) => {
    await server.trekker.bookSlot(FUTURE_SLOT.id);
    await server.trekker.bookSlot(OTHER_SLOT.id);
    expect(await server.admin.call('previewNotice', INFO)).toEqual({ bookingCount: 1 });
  });
});

describe('delivery by e-mail', () => {
  test('is skipped for a notice that is not urgent', async ({ server }) => {
    await server.trekker.bookSlot(FUTURE_SLOT.id);
    await publishNotice(server.admin, INFO);
    expect(await listNoticeMessages(server, INFO.title)).toEqual([]);
  });

  test('reaches a group on the trail', async ({ server }) => {
    await server.markAtGate('entry', await server.trekker.bookSlot(TODAY_SLOT.id));
    await publishNotice(server.admin, CRITICAL);
    expect(await listNoticeMessages(server)).toHaveLength(1);
  });

  test('sends once when distribution runs again after a crash', async ({ server }) => {
    await server.trekker.bookSlot(FUTURE_SLOT.id);
    await publishNotice(server.admin, CRITICAL);
    const task = (await server.listDocuments('urgentTasks')).find(({ kind }) => kind === 'distributeNotice');
    await distributeNoticeTask.run(server.context, task.payload);
    expect(await listNoticeMessages(server)).toHaveLength(1);
  });

  test('is retried after a mail outage', async ({ server }) => {
    await server.trekker.bookSlot(FUTURE_SLOT.id);
    server.fakes.inbox.isUnavailable = true;
    await publishNotice(server.admin, CRITICAL);
    await server.drainTasks();
    server.fakes.inbox.isUnavailable = false;
    await server.advanceTime(HOUR_MS);
    expect(await listNoticeMessages(server)).toHaveLength(1);
  });

  test('counts a rejected address as failed and still reaches the others', async ({ server }) => {
    server.fakes.inbox.rejectedRecipients.add('bad@example.com');
    await (await server.createUser('bad@example.com')).bookSlot(FUTURE_SLOT.id);
    await server.trekker.bookSlot(FUTURE_SLOT.id);
    const { id } = await publishNotice(server.admin, CRITICAL);
    await server.drainTasks();
    expect(await server.admin.call('getNoticeReach', { noticeId: id })).toMatchObject({
      sentCount: 1,
      failedCount: 1,
      pendingCount: 0,
    });
  });

  test('lists groups on the trail first, and then those not reached', async ({ server }) => {
    server.fakes.inbox.rejectedRecipients.add('bad@example.com');
    await server.trekker.bookSlot(TODAY_SLOT.id);
    await (await server.createUser('bad@example.com')).bookSlot(FUTURE_SLOT.id);
    const walker = await server.createUser('walker@example.com');
    await server.markAtGate('entry', await walker.bookSlot('20300110-0830'));
    const { id } = await publishNotice(server.admin, CRITICAL);
    await server.drainTasks();
    const { outstanding } = await server.admin.call('getNoticeReach', { noticeId: id });
    expect(outstanding.map(({ contact }) => contact)).toEqual([
      'walker@example.com',
      'bad@example.com',
      server.trekker.contact,
    ]);
  });

  test('reaches a group that a same-day closure cancelled', async ({ server }) => {
    await server.trekker.bookSlot(TODAY_SLOT.id);
    await server.closeDates(TODAY_SLOT.date);
    await server.drainTasks();
    await publishNotice(server.admin, CRITICAL);
    expect(await listNoticeMessages(server)).toHaveLength(1);
  });

  test('escapes markup', async ({ server }) => {
    await server.trekker.bookSlot(FUTURE_SLOT.id);
    await publishNotice(server.admin, { ...CRITICAL, body: '<script>alert(1)</script>' });
    expect((await listNoticeMessages(server))[0].html).toContain('&lt;script&gt;alert(1)&lt;/script&gt;');
  });

  test('sends an all-clear to the bookings that the notice affected', async ({ server }) => {
    await server.trekker.bookSlot(FUTURE_SLOT.id);
    const { id } = await publishNotice(server.admin, CRITICAL);
    await server.drainTasks();
    await server.admin.call('endNotice', {
      requestId: 'end',
      noticeId: id,
      baseRevision: 1,
      shouldSendAllClear: true,
    });
    expect(await listNoticeMessages(server, `All clear: ${CRITICAL.title}`)).toHaveLength(1);
  });
});

test.for([
  ['ravi@example.com', 'Sighting: Elephants, Rhodo Valley, 10 Jan, 5:00 AM.'],
  [MOBILE_NUMBER, 'elephants reported'],
])(
  'a wildlife message to %s names the sighting whatever its title',
  async ([contact, expected], { server }) => {
    await (await server.createUser(contact)).bookSlot(TODAY_SLOT.id);
    await server.drainTasks();
    const sighting = { species: 'elephant', locationName: 'Rhodo Valley', seenAt: NOW, coordinates: null };
    await publishNotice(server.admin, { ...CRITICAL, type: 'wildlife', title: 'Danger', sighting });
    await server.drainTasks();
    expect(server.fakes.inbox.messages.at(-1).text).toContain(expected);
  },
);
