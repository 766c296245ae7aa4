import { z } from 'zod';
import { AppError } from '@/domain/common/errors';
import { idSchema } from '@/domain/common/fields';
import { computeHmac, isEqualInConstantTime } from '../common/hashing';
import { ServiceError } from '../common/ServiceError';
import type { SettingReader } from '../common/settings';
import { parseJsonResponse, sendRequest } from './http';
import type { PaymentProcessor } from './ports';

const MAX_PAGE_SIZE = 100;

const paymentSchema = z
  .object({
    id: idSchema,
    amount: z.int(),
    amount_refunded: z.int().default(0),
    currency: z.string(),
    status: z.enum(['created', 'authorized', 'captured', 'refunded', 'failed']),
  })
  .transform(({ amount_refunded: refundedAmount, ...payment }) => ({ ...payment, refundedAmount }));

const errorSchema = z.object({ error: z.object({ description: z.string() }) });

// Razorpay tells its refusals apart only by their text. Any other, such as a low balance, may pass later.
const PERMANENT_REFUSAL_PATTERN =
  /refunded already|already.*refunded|(6|six) months|greater than|at ?least|not supported|does not exist/i;

const refundSchema = z
  .object({
    id: idSchema,
    amount: z.int(),
    status: z.enum(['pending', 'processed', 'failed']),
    // Razorpay serializes empty notes as an array.
    notes: z.object({ reference: idSchema }).nullable().catch(null),
  })
  .transform(({ notes, ...refund }) => ({ ...refund, reference: notes?.reference ?? null }));

// Every event that matters, a refund's included, carries its payment.
const webhookSchema = z.object({
  payload: z.object({ payment: z.object({ entity: z.object({ order_id: idSchema }) }) }),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function createRazorpayProcessor(getSetting: SettingReader): PaymentProcessor {
  function callApi(path: string, body?: object, headers?: Record<string, string>) {
    const credentials = `${getSetting('RAZORPAY_KEY_ID')}:${getSetting('RAZORPAY_KEY_SECRET')}`;
    return sendRequest('payment', getSetting('RAZORPAY_API_URL') + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        Authorization: `Basic ${Buffer.from(credentials).toString('base64')}`,
        'Content-Type': 'application/json',
        ...headers,
      },
      body: body && JSON.stringify(body),
    });
  }

  async function listItems<Item>(path: string, itemSchema: z.ZodType<Item>): Promise<Item[]> {
    const response = await callApi(path);
    return parseJsonResponse('payment', response, z.object({ items: z.array(itemSchema) })).items;
  }

  return {
    getPublicKeyId: () => getSetting('RAZORPAY_KEY_ID'),
    listPayments: (orderId) => listItems(`/orders/${orderId}/payments`, paymentSchema),
    listRefunds: (paymentId) =>
      listItems(`/payments/${paymentId}/refunds?count=${MAX_PAGE_SIZE}`, refundSchema),

    async isOrderPaid(orderId) {
      return (
        parseJsonResponse('payment', await callApi(`/orders/${orderId}`), z.object({ status: z.string() }))
          .status === 'paid'
      );
    },

    async createOrder(amount, bookingId) {
      const response = await callApi('/orders', { amount, currency: 'INR', notes: { bookingId } });
      return parseJsonResponse('payment', response, z.object({ id: idSchema })).id;
    },

    async capturePayment({ id, amount, currency }) {
      const captureResponse = await callApi(`/payments/${id}/capture`, { amount, currency });
      // HTTP 400 is also the answer when automatic capture or a concurrent request came first.
      const response = captureResponse.status === 400 ? await callApi(`/payments/${id}`) : captureResponse;
      return parseJsonResponse('payment', response, paymentSchema);
    },

    async createRefund({ paymentId, amount, reference, idempotencyKey }) {
      const response = await callApi(
        `/payments/${paymentId}/refund`,
        { amount, notes: { reference } },
        { 'X-Refund-Idempotency': idempotencyKey },
      );
      const refusal =
        response.status === 400 && errorSchema.safeParse(parseJson(response.body)).data?.error.description;
      if (refusal)
        throw new ServiceError('payment', refusal.slice(0, 300), PERMANENT_REFUSAL_PATTERN.test(refusal));
      return parseJsonResponse('payment', response, refundSchema);
    },

    isReceiptAuthentic(orderId, paymentId, signature) {
      return isEqualInConstantTime(
        signature,
        computeHmac(getSetting('RAZORPAY_KEY_SECRET'), `${orderId}|${paymentId}`),
      );
    },

    parseWebhook(body, signature) {
      if (!isEqualInConstantTime(signature, computeHmac(getSetting('RAZORPAY_WEBHOOK_SECRET'), body))) {
        throw new AppError('signature_invalid');
      }
      const orderId = webhookSchema.safeParse(parseJson(body.toString())).data?.payload.payment.entity
        .order_id;
      return orderId ? { orderId } : null;
    },
  };
}
