import { write as writeLog } from 'firebase-functions/logger';
import { describe, expect } from 'vitest';
import { OPERATIONS } from '@/domain/contract/operations';
import { GUEST_OPERATIONS } from '@/domain/contract/protocol';
import { parseAppVersion } from '../../functions/src/api/appVersion';
import { runOperation } from '../../functions/src/api/runOperation';
import { RATE_LIMITS } from '../../functions/src/runtime/rateLimit';
import { FUTURE_SLOT, NOW, TODAY_SLOT } from '../support/builders';
import { expectRejection, test } from '../support/serverFixture';

function callAsVersion(server, appVersion, name, input) {
  const token = { uid: server.trekker.userId, role: 'trekker' };
  return runOperation(server.context, name, input, { token, ipAddress: '127.0.0.1', appVersion });
}

test('an app below the minimum version cannot book', async ({ server }) => {
  server.overrideSettings({ MIN_APP_VERSION: '2.10.0' });
  const input = { requestId: 'request', slotId: FUTURE_SLOT.id, count: 1 };
  await expectRejection(callAsVersion(server, '2.9.0', 'createHold', input), 'update_required');
});

test('release 1.0.0 can still raise an SOS', async ({ server }) => {
  const { id: bookingId } = await server.trekker.bookSlot(TODAY_SLOT.id);
  const input = { sosId: 'sos-1', bookingId, requestedAt: NOW, position: null };
  expect(await callAsVersion(server, parseAppVersion(undefined), 'raiseSos', input)).toMatchObject({
    status: 'open',
  });
});

test('the app sends no token for exactly the guest operations', () => {
  const guestOperations = Object.keys(OPERATIONS).filter((name) => OPERATIONS[name].access === 'guest');
  expect(GUEST_OPERATIONS.toSorted()).toEqual(guestOperations.toSorted());
});

describe('an error report', () => {
  const REPORT = { event: 'action_failed', errorName: 'TypeError', errorCode: '', frames: ['1:200'] };

  test("is logged with the app's version", async ({ server }) => {
    await callAsVersion(server, '2.3.4', 'reportError', REPORT);
    expect(writeLog).toHaveBeenLastCalledWith({
      severity: 'WARNING',
      message: 'app_error',
      appVersion: '2.3.4',
      ...REPORT,
    });
  });

  test('cannot carry free text', async ({ server }) => {
    await expectRejection(
      server.guest.call('reportError', { ...REPORT, errorCode: 'asha@example.com' }),
      'invalid_input',
    );
  });

  test('is limited in rate', async ({ server }) => {
    for (let index = 0; index < RATE_LIMITS.errorReportsPerAddress.maxCount; index++)
      await server.guest.call('reportError', REPORT);
    await expectRejection(server.guest.call('reportError', REPORT), 'rate_limited');
  });
});
