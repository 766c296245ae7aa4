import { z } from 'zod';
import { AppError } from '@/domain/common/errors';
import { idSchema } from '@/domain/common/fields';
import { computeHmac, isEqualInConstantTime } from '../common/hashing';
import type { SettingReader } from '../common/settings';
import { parseJsonResponse, sendRequest } from './http';
import type { PaymentProcessor } from './ports';

const MAX_PAGE_SIZE = 100;

const paymentSchema = z.object({
  id: idSchema,
  amount: z.int(),
  currency: z.string(),
  status: z.enum(['created', 'authorized', 'captured', 'refunded', 'failed']),
});

const refundSchema = z
  .object({
    id: idSchema,
    status: z.enum(['pending', 'processed', 'failed']),
    // Razorpay serializes empty notes as an array.
    notes: z.object({ reference: idSchema }).nullable().catch(null),
  })
  .transform(({ id, status, notes }) => ({ id, status, reference: notes?.reference ?? null }));

const webhookSchema = z.object({
  payload: z.object({
    payment: z.object({ entity: z.object({ order_id: idSchema.nullish() }) }).optional(),
    refund: z.object({ entity: refundSchema }).optional(),
  }),
});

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
    const response = await callApi(`${path}?count=${MAX_PAGE_SIZE}`);
    return parseJsonResponse('payment', response, z.object({ items: z.array(itemSchema) })).items;
  }

  return {
    getPublicKeyId: () => getSetting('RAZORPAY_KEY_ID'),
    listPayments: (orderId) => listItems(`/orders/${orderId}/payments`, paymentSchema),
    listRefunds: (paymentId) => listItems(`/payments/${paymentId}/refunds`, refundSchema),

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
      const { payment, refund } = webhookSchema.parse(JSON.parse(body.toString())).payload;
      if (refund) return refund.entity.reference ? { refundReference: refund.entity.reference } : null;
      return payment?.entity.order_id ? { orderId: payment.entity.order_id } : null;
    },
  };
}
