import { describe, expect } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '@/domain/common/time';
import { getCodeLength } from '../../functions/src/account/signInLimits';
import { runOperation } from '../../functions/src/api/runOperation';
import { repeatNextCommitTo } from '../support/databaseHooks';
import { expectRejection, test } from '../support/serverFixture';

const EMAIL = 'new@example.com';
const PHONE = '+919847012345';

async function requestCode(server, contact = EMAIL, deviceId = undefined) {
  server.now += 30 * SECOND_MS;
  await server.guest.call('requestCode', { contact, deviceId });
  return server.fakes.inbox.findLatestCode(contact);
}

function verifyCode(server, code, fields = {}) {
  return server.guest.call('verifyCode', { contact: EMAIL, code, ...fields });
}

function submitWrongCodes(server, validCode, attemptCount) {
  const wrongCode = validCode === '000000' ? '111111' : '000000';
  return Promise.all(
    Array.from({ length: attemptCount }, () =>
      expectRejection(verifyCode(server, wrongCode), 'code_rejected'),
    ),
  );
}

test('a mailed code signs in a new trekker', async ({ server }) => {
  const { user } = await verifyCode(server, await requestCode(server));
  expect(user).toMatchObject({ email: EMAIL, role: 'trekker' });
});

test('a code sent by SMS works with the number typed differently', async ({ server }) => {
  const { user } = await verifyCode(server, await requestCode(server, PHONE), { contact: '098470 12345' });
  expect(user.phone).toBe(PHONE);
});

test('the custom token carries the stored role as a claim', async ({ server }) => {
  const { contact } = server.gate;
  const { token } = await verifyCode(server, await requestCode(server, contact), { contact });
  expect(JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).claims).toEqual({
    role: 'gate',
  });
});

test('a code works once', async ({ server }) => {
  const code = await requestCode(server);
  await verifyCode(server, code, { requestId: 'first' });
  await expectRejection(verifyCode(server, code, { requestId: 'second' }), 'code_rejected');
});

test('a repeated verification request succeeds for the same user', async ({ server }) => {
  const code = await requestCode(server);
  const first = await verifyCode(server, code, { requestId: 'same' });
  expect((await verifyCode(server, code, { requestId: 'same' })).user.id).toBe(first.user.id);
});

test('a code expires after ten minutes', async ({ server }) => {
  const code = await requestCode(server);
  server.now += 10 * MINUTE_MS;
  await expectRejection(verifyCode(server, code), 'code_rejected');
});

test('the fifth attempt can succeed', async ({ server }) => {
  const code = await requestCode(server);
  await submitWrongCodes(server, code, 4);
  await expect(verifyCode(server, code)).resolves.toHaveProperty('token');
});

test('five concurrent wrong attempts lock the code', async ({ server }) => {
  const code = await requestCode(server);
  await submitWrongCodes(server, code, 5);
  await expectRejection(verifyCode(server, code), 'code_rejected', { retryAfterMs: 10 * MINUTE_MS });
});

test('a resend leaves the earlier code valid', async ({ server }) => {
  const firstCode = await requestCode(server);
  await requestCode(server);
  await expect(verifyCode(server, firstCode)).resolves.toHaveProperty('token');
});

test('a resend gives no new attempts', async ({ server }) => {
  await submitWrongCodes(server, await requestCode(server), 4);
  const secondCode = await requestCode(server);
  await submitWrongCodes(server, secondCode, 1);
  await expectRejection(verifyCode(server, secondCode), 'code_rejected');
});

test('a request within 30 seconds sends nothing', async ({ server }) => {
  await requestCode(server);
  await server.guest.call('requestCode', { contact: EMAIL });
  expect(server.fakes.inbox.listMessages(EMAIL)).toHaveLength(1);
});

test('the sixth request in an hour is refused', async ({ server }) => {
  for (let index = 0; index < 5; index++) await requestCode(server);
  await expectRejection(requestCode(server), 'rate_limited');
});

test('a successful sign-in resets the request count', async ({ server }) => {
  for (let index = 0; index < 4; index++) await requestCode(server);
  await verifyCode(server, await requestCode(server));
  await requestCode(server);
  expect(server.fakes.inbox.listMessages(EMAIL)).toHaveLength(6);
});

test('the daily SMS ceiling applies across numbers', async ({ server }) => {
  server.overrideSettings({ SMS_DAILY_LIMIT: '1' });
  await requestCode(server, PHONE);
  await expectRejection(requestCode(server, '+919847012346'), 'rate_limited', { reason: 'sms' });
});

test('a phone number is refused when no SMS gateway is set', async ({ server }) => {
  server.overrideSettings({ SMS_GATEWAY_URL: '' });
  await expectRejection(requestCode(server, PHONE), 'sms_unavailable');
});

test('a missing setting is named', async ({ server }) => {
  server.overrideSettings({ SMTP_URL: '' });
  await expectRejection(requestCode(server), 'not_configured', { field: 'SMTP_URL' });
});

test('a failed delivery can be retried immediately', async ({ server }) => {
  server.fakes.inbox.isUnavailable = true;
  await expectRejection(requestCode(server), 'delivery_failed');
  server.fakes.inbox.isUnavailable = false;
  await server.guest.call('requestCode', { contact: EMAIL });
  expect(server.fakes.inbox.listMessages(EMAIL)).toHaveLength(1);
});

test('failed deliveries do not count towards the request limit', async ({ server }) => {
  server.fakes.inbox.isUnavailable = true;
  for (let index = 0; index < 5; index++) await expectRejection(requestCode(server), 'delivery_failed');
  server.fakes.inbox.isUnavailable = false;
  expect(await requestCode(server)).toMatch(/^\d{6}$/);
});

test('only a hash of the code is stored', async ({ server }) => {
  await requestCode(server);
  const [state] = await server.listDocuments('signInCodes');
  expect(state.codes).toEqual([
    { hash: expect.stringMatching(/^[0-9a-f]{64}$/), expiresAt: server.now + 10 * MINUTE_MS },
  ]);
});

test('an SMS uses the configured DLT text and metadata', async ({ server }) => {
  const signInCode = { text: 'OTP {code}', metadata: { entity_id: '11', template_id: '22' } };
  server.overrideSettings({ SMS_TEMPLATES: JSON.stringify({ signInCode }) });
  await requestCode(server, PHONE);
  expect(server.fakes.inbox.listMessages(PHONE)[0].parameters).toMatchObject({
    text: expect.stringMatching(/^OTP \d{6}$/),
    'meta-data': '?smpp?entity_id=11&template_id=22',
  });
});

test('a code is sent when the reply to its commit is lost', async ({ server }) => {
  repeatNextCommitTo('signInCodes');
  expect(await requestCode(server)).toMatch(/^\d{6}$/);
});

describe('a stranger', () => {
  function callFrom(server, ipAddress, name, input) {
    return runOperation(server.context, name, input, { token: null, ipAddress, appVersion: '' }).catch(
      ({ code }) => code,
    );
  }

  async function guessCodes(server, ipAddress, deviceCount) {
    for (let index = 0; index < deviceCount; index++) {
      const input = { contact: EMAIL, deviceId: `stranger-${index}` };
      await callFrom(server, ipAddress, 'requestCode', input);
      await Promise.all(
        [1, 2, 3, 4, 5].map((digit) =>
          callFrom(server, ipAddress, 'verifyCode', { ...input, code: String(digit).repeat(7) }),
        ),
      );
    }
  }

  test("uses up nothing of the owner's new device", async ({ server }) => {
    await guessCodes(server, '192.0.2.1', 12);
    const code = await requestCode(server, EMAIL, 'owner');
    expect(code).toHaveLength(8);
    await expect(verifyCode(server, code, { deviceId: 'owner' })).resolves.toHaveProperty('token');
  });

  test("on the same network uses up nothing of the owner's known device", async ({ server }) => {
    await verifyCode(server, await requestCode(server, EMAIL, 'owner'), { deviceId: 'owner' });
    await guessCodes(server, '127.0.0.1', 12);
    await expect(
      verifyCode(server, await requestCode(server, EMAIL, 'owner'), { deviceId: 'owner' }),
    ).resolves.toHaveProperty('token');
  });

  test("cannot use the owner's code", async ({ server }) => {
    await expectRejection(
      verifyCode(server, await requestCode(server, EMAIL, 'owner'), { deviceId: 'stranger' }),
      'code_rejected',
    );
  });

  test('cannot spend the SMS budget of existing accounts', async ({ server }) => {
    server.overrideSettings({ SMS_DAILY_LIMIT: '10' });
    await server.createUser(PHONE);
    for (let index = 0; index < 10; index++)
      await callFrom(server, `192.0.2.${index}`, 'requestCode', { contact: `+44740012345${index}` });
    expect(await requestCode(server, PHONE)).toMatch(/^\d{6}$/);
  });

  test('who gets a million codes in a day guesses one with a chance below 1 in 18,000', () => {
    let chance = 0;
    for (let index = 0; index < 1_000_000; index++) chance += 5 / 10 ** getCodeLength(index);
    expect(chance).toBeLessThan(1 / 18_000);
  });
});
