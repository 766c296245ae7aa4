import { describe, expect } from 'vitest';
import { HOLD_DURATION_MS } from '@/domain/booking/booking';
import { DAY_MS, MINUTE_MS } from '@/domain/common/time';
import { enqueueMessage } from '../../functions/src/alert/messageStore';
import { processSmsReport } from '../../functions/src/alert/smsReports';
import { runMinuteJobs, runRetryJobs } from '../../functions/src/api/jobs';
import {
  CONTROL_ROOM_EMAIL,
  CONTROL_ROOM_PHONE,
  FUTURE_SLOT,
  MOBILE_NUMBER,
  TODAY,
  TODAY_SLOT,
} from '../support/builders';
import { repeatNextCommitTo } from '../support/databaseHooks';
import { expectRejection, test } from '../support/serverFixture';

async function sendTestAlert(server) {
  await server.admin.call('sendTestAlert', {});
  await server.drainTasks();
}

async function getStatus(server, channel) {
  return (await server.getDocument('messages', `test.${channel}`)).status;
}

function queueBulkMail(server, count) {
  const message = { subject: 'Bulk', paragraphs: ['Text'], sms: { template: 'testAlert', values: {} } };
  return server.context.database.runAtomic((unit) => {
    for (let index = 0; index < count; index++)
      enqueueMessage(unit, `bulk-${index}@example.com`, message, {});
  });
}

describe('an SMS', () => {
  test('is delivered only once a report says so', async ({ server }) => {
    const { sendReport } = server.fakes.inbox;
    const reportUrls = [];
    server.fakes.inbox.sendReport = async (url) => reportUrls.push(url);
    await sendTestAlert(server);
    expect(await getStatus(server, 'sms')).toBe('submitted');
    await sendReport(reportUrls[0]);
    expect(await getStatus(server, 'sms')).toBe('delivered');
  });

  test('is unconfirmed, and fails its channel, while the operator link is down', async ({ server }) => {
    server.fakes.inbox.isOperatorLinkDown = true;
    await sendTestAlert(server);
    await server.advanceTime(3 * MINUTE_MS);
    expect(await getStatus(server, 'sms')).toBe('unconfirmed');
    expect((await server.getDocument('channelStatuses', 'sms')).failure).not.toBeNull();
  });

  test('is sent once a wrong password is corrected', async ({ server }) => {
    server.overrideSettings({ SMS_PASSWORD: 'wrong' });
    await sendTestAlert(server);
    server.overrideSettings({});
    await server.advanceTime(MINUTE_MS);
    expect(await getStatus(server, 'sms')).toBe('delivered');
  });

  test('to an unroutable number fails at once, without failing its channel', async ({ server }) => {
    server.fakes.inbox.rejectedRecipients.add(CONTROL_ROOM_PHONE);
    await sendTestAlert(server);
    expect([await getStatus(server, 'sms'), await server.getDocument('channelStatuses', 'sms')]).toEqual([
      'failed',
      null,
    ]);
  });

  test('report without a valid signature is refused', async ({ server }) => {
    await expectRejection(
      processSmsReport(server.context, { id: 'a.test.sms', signature: 'forged', status: '1' }),
      'forbidden',
    );
  });

  test('for a closed date names the date once, the cancellation and the refund', async ({ server }) => {
    const { id } = await (await server.createUser(MOBILE_NUMBER)).bookSlot(FUTURE_SLOT.id);
    await server.closeDates(FUTURE_SLOT.date);
    await server.drainTasks();
    expect(server.listTexts(MOBILE_NUMBER)).toContain(
      `Do not travel. Your trek on 15Jan is closed. Booking ${id} is cancelled with a full refund. Shola Pass`,
    );
  });
});

describe('a mail', () => {
  test('survives a refusal of the sender', async ({ server }) => {
    server.fakes.inbox.mailFault = 'senderRefused';
    await sendTestAlert(server);
    server.fakes.inbox.mailFault = null;
    await server.advanceTime(MINUTE_MS);
    expect(await getStatus(server, 'mail')).toBe('sent');
  });

  test('that finally fails is kept, and can be retried', async ({ server }) => {
    server.fakes.inbox.mailFault = 'senderRefused';
    await sendTestAlert(server);
    await server.advanceTime(DAY_MS);
    expect(await getStatus(server, 'mail')).toBe('failed');
    server.fakes.inbox.mailFault = null;
    await server.admin.call('retryMessages', { messageIds: ['test.mail'] });
    await server.drainTasks();
    expect(server.listTexts(CONTROL_ROOM_EMAIL)).toHaveLength(1);
  });
});

describe('with a backlog of bulk mail', () => {
  test('only the configured number leaves each minute', async ({ server }) => {
    server.overrideSettings({ BULK_MAIL_PER_MINUTE: '3' });
    await queueBulkMail(server, 10);
    await runRetryJobs(server.context);
    expect(server.fakes.inbox.messages).toHaveLength(3);
  });

  test('a closure still turns groups back and refunds them at once', async ({ server }) => {
    server.overrideSettings({ BULK_MAIL_PER_MINUTE: '1' });
    await server.trekker.bookSlot(TODAY_SLOT.id);
    await queueBulkMail(server, 200);
    await server.closeDates(TODAY);
    for (let runIndex = 0; runIndex < 2; runIndex++) await runRetryJobs(server.context);
    expect(server.listTexts(server.trekker.contact)).toContainEqual(expect.stringContaining('turn back now'));
    expect(server.listRefundedAmounts()).toEqual([100_000]);
  });
});

describe('while the mail server hangs', () => {
  test('the retry job sends an SMS, and ends at its timeout', async ({ server }) => {
    server.fakes.inbox.mailFault = 'hanging';
    await queueBulkMail(server, 100);
    await server.admin.call('sendTestAlert', {});
    await expect(runRetryJobs(server.context, 5000)).rejects.toThrow('runDueTasks');
    expect(server.listTexts(CONTROL_ROOM_PHONE)).toHaveLength(1);
  });

  test('the minute job calls no external service', async ({ server }) => {
    await server.trekker.createOrder(FUTURE_SLOT.id);
    await queueBulkMail(server, 5);
    server.now += HOLD_DURATION_MS;
    await runMinuteJobs({ ...server.context, mail: null, sms: null, payments: null });
    expect((await server.getDocument('slots', FUTURE_SLOT.id)).held).toBe(0);
  });
});

test('a task runs although the commit of its lease is sent twice', async ({ server }) => {
  await server.admin.call('sendTestAlert', {});
  repeatNextCommitTo('urgentTasks');
  await server.drainTasks();
  expect(await getStatus(server, 'sms')).toBe('delivered');
});
