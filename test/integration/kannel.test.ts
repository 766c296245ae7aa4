import { expect, onTestFinished } from 'vitest';
import { MINUTE_MS } from '@/domain/common/time';
import { createNoticeContent, publishNotice } from '../../dev/sample/installation';
import { sendMessage } from '../../functions/src/alert/sendMessage';
import { renderSms, SMS_TEXTS, SMS_VARIABLES } from '../../functions/src/alert/smsTemplates';
import { buildFunctions } from '../../functions/src/api/buildFunctions';
import { MOBILE_NUMBER, NOW, TODAY_SLOT } from '../support/builders';
import { startFunctionsHost } from '../support/functionsHost';
import { test } from '../support/serverFixture';
import { startKannel } from './kannelGateway';

let nextBasePort = 8340;

/** Points `server` at a new Kannel, whose delivery reports reach the real HTTP function. */
async function connectKannel(server, settings = {}) {
  const kannel = await startKannel((nextBasePort += 4));
  const host = await startFunctionsHost(buildFunctions(server.context, []));
  onTestFinished(async () => void (await Promise.all([kannel.stop(), host.stop()])));
  server.overrideSettings({ SMS_GATEWAY_URL: kannel.url, FUNCTIONS_URL: host.url, ...settings });
  return kannel;
}

async function sendTestAlert(server) {
  await server.admin.call('sendTestAlert', {});
  await server.drainTasks();
}

function pollMessage(server) {
  return expect.poll(() => server.getDocument('messages', 'test.sms'), { timeout: 60_000 });
}

test('every template arrives whole with its longest values', async ({ server }) => {
  const phone = await (await connectKannel(server)).connectOperator();
  const values = Object.fromEntries(
    Object.entries(SMS_VARIABLES).map(([name, { maxLength }]) => [name, '9'.repeat(maxLength)]),
  );
  for (const template of Object.keys(SMS_TEXTS)) {
    await sendMessage(server.context, MOBILE_NUMBER, { sms: { template, values } });
    await expect
      .poll(phone.readLog, { timeout: 20_000 })
      .toContain(renderSms(server.context.getSetting, { template, values }).text);
  }
});

test('a closure notice with a curly apostrophe in its title still says to turn back', async ({ server }) => {
  const phone = await (await connectKannel(server)).connectOperator();
  await (await server.createUser(MOBILE_NUMBER)).bookSlot(TODAY_SLOT.id);
  await publishNotice(
    server.admin,
    createNoticeContent(NOW, { type: 'closure', title: 'Today’s trail is closed' }),
  );
  await server.drainTasks();
  await expect.poll(phone.readLog, { timeout: 20_000 }).toContain('text Turn back now');
});

test('a message is unconfirmed until the operator link returns and reports it', async ({ server }) => {
  const kannel = await connectKannel(server);
  await sendTestAlert(server);
  await server.advanceTime(3 * MINUTE_MS);
  await pollMessage(server).toMatchObject({ status: 'unconfirmed' });
  await kannel.connectOperator();
  await pollMessage(server).toMatchObject({ status: 'delivered' });
});

test('a wrong password keeps the message queued', async ({ server }) => {
  await connectKannel(server, { SMS_PASSWORD: 'wrong' });
  await sendTestAlert(server);
  await pollMessage(server).toMatchObject({
    status: 'queued',
    failure: expect.stringContaining('SMS_PASSWORD'),
  });
});

test('an unroutable number fails its message', async ({ server }) => {
  await (await connectKannel(server, { CONTROL_ROOM_PHONE: '+447400123456' })).connectOperator();
  await sendTestAlert(server);
  await pollMessage(server).toMatchObject({ status: 'failed' });
});
