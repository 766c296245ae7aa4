import { act } from '@testing-library/react-native';
import { switchSession } from '@/core/account/sessionStore';
import { GATE_MARK_OUTBOX } from '@/core/gate/gateStore';
import { AppError, hasErrorCode } from '@/domain/common/errors';
import { logError } from '@/lib/logger';
import { OutboxSender } from '@/lib/outbox/OutboxSender';
import { enqueueItem, listItems } from '@/lib/outbox/outboxStore';
import { createMark, NOW } from '../support/builders';
import { listCalls } from './support/fakeCallables';
import { setOnline, tap } from './support/interactions';
import { advanceTimers, renderApp, restartApp, startRuntime } from './support/renderApp';
import { ACTIVE_BOOKING } from './support/sampleState';

function createKind(name, options = {}) {
  return {
    name,
    owner: 'account',
    maxBackoffMs: 8000,
    send: jest.fn(async () => {}),
    describe: () => name,
    ...options,
  };
}

function createSender(...kinds) {
  return new OutboxSender(kinds, (error) => hasErrorCode(error, 'forbidden'));
}

beforeEach(() => startRuntime());

test('an urgent item is sent before an older routine one', async () => {
  const [routine, urgent] = [createKind('routine'), createKind('urgent', { isUrgent: true })];
  await enqueueItem(routine, 'key', {});
  await enqueueItem(urgent, 'key', {});
  await createSender(routine, urgent).sendDueItems();
  expect(urgent.send.mock.invocationCallOrder[0]).toBeLessThan(routine.send.mock.invocationCallOrder[0]);
});

test('an urgent item does not wait for hanging requests', async () => {
  const hangingKinds = ['first', 'second', 'third'].map((name) =>
    createKind(name, { send: () => new Promise(() => {}) }),
  );
  const urgent = createKind('urgent', { isUrgent: true });
  const sender = createSender(urgent, ...hangingKinds);
  for (const kind of hangingKinds) await enqueueItem(kind, 'key', {});
  void sender.sendDueItems();
  await advanceTimers();
  await enqueueItem(urgent, 'key', {});
  void sender.sendDueItems();
  expect(urgent.send).toHaveBeenCalledTimes(1);
});

test('the delay between attempts doubles up to the maximum', async () => {
  const attemptSeconds = [];
  const kind = createKind('failing', {
    async send() {
      attemptSeconds.push((Date.now() - NOW) / 1000);
      throw new AppError('unreachable');
    },
  });
  const sender = createSender(kind);
  await enqueueItem(kind, 'key', {});
  for (let second = 0; second <= 30; second++) {
    jest.setSystemTime(NOW + second * 1000);
    await sender.sendDueItems();
  }
  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 23]);
});

test('only the refused item of a batch stays queued', async () => {
  const kind = createKind('batched', {
    maxBatchSize: 10,
    async send(payloads) {
      if (payloads.some(({ key }) => key === 'bad')) throw new AppError('forbidden');
    },
  });
  for (const key of ['first', 'bad', 'last']) await enqueueItem(kind, key, { key });
  await createSender(kind).sendDueItems();
  expect(listItems(kind)).toMatchObject([{ payload: { key: 'bad' }, refusal: { code: 'forbidden' } }]);
});

test('an item that is replaced during its request is sent again', async () => {
  const kind = createKind('replaced');
  kind.send.mockImplementationOnce(() => enqueueItem(kind, 'key', { revision: 2 }));
  await enqueueItem(kind, 'key', { revision: 1 });
  await createSender(kind).sendDueItems();
  expect(kind.send.mock.calls.flat(2)).toEqual([{ revision: 1 }, { revision: 2 }]);
});

test("an account's items are hidden from another account", async () => {
  const kind = createKind('private');
  await enqueueItem(kind, 'key', {});
  await switchSession({ userId: 'user-2', contact: '', role: 'trekker' });
  expect(listItems(kind)).toEqual([]);
});

test('the background task sends gate marks while no screen is mounted', async () => {
  const { refreshData } = await startRuntime('gate');
  await enqueueItem(GATE_MARK_OUTBOX, 'key', createMark('exit', ACTIVE_BOOKING, NOW));
  await refreshData();
  expect(listCalls('syncGateMarks')).toHaveLength(1);
});

test('a position that is taken offline is sent after a restart', async () => {
  const { reportPosition } = await renderApp(`/ticket/${ACTIVE_BOOKING.id}/trek`);
  await tap('Share my location');
  await setOnline(false);
  await act(() => reportPosition({ lat: 10.09, lon: 77.2, accuracyM: 5, at: NOW }));
  await restartApp('/');
  await setOnline(true);
  expect(listCalls('recordPings')).toMatchObject([{ positions: [{ lat: 10.09 }] }]);
});

test('a caught error is reported once, without its message', async () => {
  await renderApp('/');
  for (let index = 0; index < 3; index++) logError('test_event', new TypeError('Cannot store 234123412346'));
  await advanceTimers();
  const reports = listCalls('reportError').filter(({ event }) => event === 'test_event');
  expect(reports).toMatchObject([{ errorName: 'TypeError' }]);
  expect(JSON.stringify(reports)).not.toContain('234123412346');
});
