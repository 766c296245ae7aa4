import { createRequire } from 'node:module';
import { parseEnv } from 'node:util';
import { getAuth } from 'firebase-admin/auth';
import { expect, onTestFinished, test } from 'vitest';
import { verifyTicket } from '@/domain/booking/ticketSignature';
import { addDays, toTrailDate } from '@/domain/common/time';
import { JOBS } from '@/domain/system/system';
import { startFakes } from '../../dev/fakes/startFakes';
import { getSlotId } from '../../dev/sample/installation';
import { createOrderInput, createParty } from '../../dev/sample/party';
import { SAMPLE_PATTERN, SAMPLE_TREK } from '../../dev/sample/trek';
import { createDevSettings } from '../../dev/settings';
import { createAuthHeaders, startFunctionsHost } from '../support/functionsHost';
import { runProgram } from '../support/runProgram';

const PROJECT_ID = 'demo-production-entry';

function runNpmScript(...scriptArguments) {
  return runProgram(['npm', 'run', '--silent', ...scriptArguments]);
}

/** Signs in over HTTP and returns a function that calls operations as that user. */
async function signIn(host, inbox, contact) {
  await host.callFunction('requestCode', { contact });
  const { user } = (await host.callFunction('verifyCode', { contact, code: inbox.findLatestCode(contact) }))
    .result.output;
  const headers = await createAuthHeaders(getAuth(), PROJECT_ID, { userId: user.id, role: user.role });
  return async (operation, input) =>
    (await host.callFunction('api', { operation, input }, headers)).result.output;
}

test('the production bundle sells a ticket after the documented setup commands', async () => {
  const fakes = await startFakes({ getTime: Date.now });
  onTestFinished(() => fakes.stop());
  const keys = parseEnv(await runNpmScript('keys:generate'));
  Object.assign(process.env, createDevSettings(fakes.ports), keys, { GCLOUD_PROJECT: PROJECT_ID });
  await runNpmScript('build:functions');
  await runNpmScript('admin:create', '--', '--project', PROJECT_ID, 'Owner@Example.com');
  const functions = createRequire(import.meta.url)('../../functions/lib/index.js');
  const host = await startFunctionsHost(functions);
  onTestFinished(() => host.stop());
  for (const name of Object.keys(JOBS)) await functions[name].run();
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    FUNCTIONS_URL: host.url,
  });
  await runNpmScript('deployment:check', '--', '--address', '127.0.0.1');

  const callAsAdmin = await signIn(host, fakes.inbox, 'owner@example.com');
  await callAsAdmin('saveTrek', { ...SAMPLE_TREK, baseVersion: 0 });
  await callAsAdmin('saveDailyPattern', { pattern: SAMPLE_PATTERN, basePattern: [] });

  const callAsTrekker = await signIn(host, fakes.inbox, '+919847012345');
  const slotId = getSlotId(addDays(toTrailDate(Date.now()), 3));
  const { id } = (await callAsTrekker('createHold', { requestId: 'request-1', slotId, count: 2 })).booking;
  const { orderId } = (await callAsTrekker('createOrder', createOrderInput(id, createParty(2)))).order;
  const { booking } = await callAsTrekker('verifyPayment', {
    orderId,
    receipt: fakes.processor.createPayment(orderId),
  });

  expect(verifyTicket(booking.qrPayload, [keys.EXPO_PUBLIC_TICKET_PUBLIC_KEYS])).toMatchObject({
    claims: { bookingId: id, slotId, count: 2 },
  });
});
