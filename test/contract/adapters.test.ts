import { randomUUID } from 'node:crypto';
import { toBuffer as renderQrCode } from 'qrcode';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { listDates, toTrailDate } from '@/domain/common/time';
import { startFakes } from '../../dev/fakes/startFakes';
import { SAMPLE_TREK } from '../../dev/sample/trek';
import { createDevSettings } from '../../dev/settings';
import { createKannelSender } from '../../functions/src/adapters/kannel';
import { createOpenMeteoSource } from '../../functions/src/adapters/openMeteo';
import { createRazorpayProcessor } from '../../functions/src/adapters/razorpay';
import { createSmtpSender } from '../../functions/src/adapters/smtp';
import { renderSms } from '../../functions/src/alert/smsTemplates';
import { toSmsTime } from '../../functions/src/alert/smsValues';
import { createSettingReader } from '../../functions/src/common/settings';
import { MOBILE_NUMBER } from '../support/builders';
import { parseLiveSettings, readLiveSettings } from './contractSettings';

const LIVE_SETTINGS = readLiveSettings();

let fakes;
beforeAll(async () => void (fakes = await startFakes({ getTime: Date.now })));
afterAll(() => fakes.stop());

function createReader(overrides = {}) {
  return createSettingReader({ ...createDevSettings(fakes.ports), ...LIVE_SETTINGS, ...overrides });
}

test('live payment keys are refused', () => {
  expect(() => parseLiveSettings('RAZORPAY_KEY_ID=rzp_live_abc')).toThrow('rzp_test_');
});

describe('Razorpay', () => {
  const createProcessor = (overrides = {}) => createRazorpayProcessor(createReader(overrides));

  test('a new order is unpaid and has no payments', async () => {
    const orderId = await createProcessor().createOrder(100, 'CONTRACT');
    expect(
      await Promise.all([createProcessor().isOrderPaid(orderId), createProcessor().listPayments(orderId)]),
    ).toEqual([false, []]);
  });

  test('a wrong secret is a failure that may pass', async () => {
    await expect(
      createProcessor({ RAZORPAY_KEY_SECRET: 'wrong' }).createOrder(100, 'CONTRACT'),
    ).rejects.toMatchObject({ service: 'payment', isPermanent: false });
  });

  // Razorpay has no call that pays an order, so a person pays one in test mode first.
  describe.skipIf(LIVE_SETTINGS.RAZORPAY_KEY_ID && !LIVE_SETTINGS.CONTRACT_PAID_ORDER_ID)(
    'a paid order',
    () => {
      let orderId;
      let payment;
      const createRequest = (amount = 100) => ({
        paymentId: payment.id,
        amount,
        reference: randomUUID(),
        idempotencyKey: randomUUID(),
      });

      beforeAll(async () => {
        orderId =
          LIVE_SETTINGS.CONTRACT_PAID_ORDER_ID ?? (await createProcessor().createOrder(100_000, 'CONTRACT'));
        if (!LIVE_SETTINGS.RAZORPAY_KEY_ID) fakes.processor.createPayment(orderId);
        payment = (await createProcessor().listPayments(orderId)).find(({ status }) => status === 'captured');
      });

      test('is reported as paid', async () => {
        expect(await createProcessor().isOrderPaid(orderId)).toBe(true);
      });

      test('can be captured again', async () => {
        expect(await createProcessor().capturePayment(payment)).toMatchObject({
          id: payment.id,
          status: 'captured',
          currency: 'INR',
        });
      });

      test('lists a repeated refund once, with its reference', async () => {
        const request = createRequest();
        await createProcessor().createRefund(request);
        await createProcessor().createRefund(request);
        expect(
          (await createProcessor().listRefunds(payment.id)).filter(
            ({ reference }) => reference === request.reference,
          ),
        ).toMatchObject([{ amount: 100 }]);
      });

      test('refuses a refund of more than was paid, permanently', async () => {
        await expect(
          createProcessor().createRefund(createRequest(payment.amount + 100)),
        ).rejects.toMatchObject({ isPermanent: true });
      });
    },
  );
});

test('the mail server accepts a message with an inline picture and Malayalam text', async () => {
  const mail = {
    to: LIVE_SETTINGS.CONTRACT_MAIL_TO ?? 'asha@example.com',
    subject: 'Shola Pass contract test: മീശപ്പുലിമല',
    text: 'A QR code follows.',
    html: '<p>A QR code follows.</p><img src="cid:qr">',
    attachments: [{ filename: 'qr.png', cid: 'qr', content: await renderQrCode('contract') }],
  };
  await expect(createSmtpSender(createReader()).send(mail)).resolves.toBeUndefined();
});

describe('the SMS gateway', () => {
  function sendTestSms(overrides = {}) {
    const getSetting = createReader(overrides);
    const sms = renderSms(getSetting, { template: 'testAlert', values: { time: toSmsTime(Date.now()) } });
    return createKannelSender(getSetting('SMS_GATEWAY_URL'), getSetting).send({
      ...sms,
      to: LIVE_SETTINGS.CONTRACT_SMS_TO ?? MOBILE_NUMBER,
      reportUrl: 'https://example.invalid/?id=contract',
    });
  }

  beforeAll(() => void (fakes.inbox.sendReport = async () => {}));

  test('accepts a registered template', async () => {
    await expect(sendTestSms()).resolves.toBeUndefined();
  });

  test('names a wrong password', async () => {
    await expect(sendTestSms({ SMS_PASSWORD: 'wrong' })).rejects.toThrow('SMS_PASSWORD');
  });
});

test('the weather source gives three days from today, in IST', async () => {
  const getSetting = createReader();
  const { forecast } = await createOpenMeteoSource(getSetting('WEATHER_URL'), getSetting).fetchWeather(
    SAMPLE_TREK,
  );
  expect(forecast).toMatchObject(
    listDates(toTrailDate(Date.now()), 3).map((date) => ({
      date,
      maxC: expect.any(Number),
      condition: expect.any(String),
    })),
  );
});
