import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { HOUR_MS } from '@/domain/common/time';
import {
  CONTROL_ROOM_EMAIL,
  createNotice,
  FUTURE_SLOT,
  NOW,
  SIGHTING,
  TODAY_SLOT,
} from '../support/builders';
import { expectRejection, test } from '../support/serverFixture';

function sendReport(actor, changes = {}, reportId = 'report-1') {
  return actor.call('reportSighting', { reportId, sighting: { ...SIGHTING, ...changes } });
}

function saveAdvisory(server, sighting = SIGHTING, fields = {}) {
  const content = createNotice({
    type: 'wildlife',
    severity: 'critical',
    title: 'Elephants near Summit',
    sighting,
  });
  return server.admin.call('saveNotice', {
    requestId: randomUUID(),
    noticeId: 'advisory',
    baseRevision: 0,
    content,
    shouldNotify: false,
    ...fields,
  });
}

describe('a report', () => {
  test('alerts the control room once, and publishes nothing', async ({ server }) => {
    await Promise.all([sendReport(server.gate), sendReport(server.gate)]);
    await server.drainTasks();
    expect(server.listSubjects(CONTROL_ROOM_EMAIL)).toEqual(['Reported: Elephants near Summit']);
    expect(await server.listDocuments('notices')).toEqual([]);
  });

  test('is refused from a trekker with no trek that day', async ({ server }) => {
    await server.trekker.bookSlot(FUTURE_SLOT.id);
    await expectRejection(sendReport(server.trekker), 'report_outside_trek');
  });

  test.for([
    ['published as an advisory', (server) => saveAdvisory(server, SIGHTING, { reportId: 'report-1' })],
    ['read, and not published', (server) => server.admin.call('dismissReport', { reportId: 'report-1' })],
  ])('that is %s says so to its reporter', async ([expected, handleReport], { server }) => {
    await server.trekker.bookSlot(TODAY_SLOT.id);
    await sendReport(server.trekker);
    await handleReport(server);
    expect(await server.listDocuments('alerts')).toContainEqual(
      expect.objectContaining({ title: `Your report: ${expected}` }),
    );
  });

  test('cannot be published after it was dismissed', async ({ server }) => {
    await sendReport(server.gate);
    await server.admin.call('dismissReport', { reportId: 'report-1' });
    await expectRejection(saveAdvisory(server, SIGHTING, { reportId: 'report-1' }), 'report_handled');
  });

  test.for([
    ['later', HOUR_MS, { title: 'Elephants near the stream', notifiedRevision: 2 }],
    ['earlier', -HOUR_MS, { title: 'Elephants near Summit', notifiedRevision: 1 }],
  ])(
    'of a(n) %s sighting leaves one advisory with the latest place',
    async ([, offsetMs, expected], { server }) => {
      await saveAdvisory(server);
      server.now += HOUR_MS;
      await sendReport(server.gate, { locationName: 'the stream', seenAt: NOW + offsetMs });
      await server.admin.call('mergeReport', { reportId: 'report-1', noticeId: 'advisory' });
      expect(await server.listDocuments('notices')).toMatchObject([expected]);
    },
  );
});

test('an advisory with a future sighting is refused', async ({ server }) => {
  await expectRejection(saveAdvisory(server, { ...SIGHTING, seenAt: NOW + HOUR_MS }), 'invalid_input');
});

test('a changed place needs a new acknowledgement, even if the editor did not ask to notify', async ({
  server,
}) => {
  await saveAdvisory(server);
  expect(
    (await saveAdvisory(server, { ...SIGHTING, locationName: 'Base camp' }, { baseRevision: 1 }))
      .notifiedRevision,
  ).toBe(2);
});

test('an unknown weather code keeps the rest of the forecast', async ({ server }) => {
  server.fakes.weather.mode = 'unknownCode';
  await server.guest.call('refreshWeather', {});
  expect(await server.getDocument('weather', 'main')).toMatchObject({ condition: null, tempC: 13.6 });
});
