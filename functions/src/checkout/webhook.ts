import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import { AppError } from '@/domain/common/errors';
import { MAX_REQUEST_BYTES } from '@/domain/contract';
import type { PaymentEvent } from '../adapters/ports';
import { synchronizeRefunds } from '../payment';
import type { ServerContext } from '../runtime/context';
import { sendErrorResponse } from '../runtime/errorMapping';
import { enqueueTask, type TaskHandler } from '../tasks/outbox';
import { synchronizeOrder } from './synchronizeOrder';

/** An event only selects what to re-read from the processor, so duplicates and reordering are harmless. */
export const processPaymentEventTask: TaskHandler<PaymentEvent | { refundReference: string }> = {
  kind: 'processPaymentEvent',
  queue: 'paymentTasks',
  maxFailureCount: 30,
  async run(context, event) {
    // Format 1 queued a refund's event by the refund's ID.
    if ('refundReference' in event) {
      const refund = await context.database.find('refunds', event.refundReference);
      if (refund) await synchronizeRefunds(context, refund.paymentId, refund.bookingId);
      return;
    }
    const order = await context.database.find('orders', event.orderId);
    if (order) await synchronizeOrder(context, order);
  },
};

/** Only queues the event: Razorpay disables a webhook that keeps missing its 5-second deadline. */
export async function processWebhook(context: ServerContext, body: Buffer, signature: string): Promise<void> {
  const event = context.payments.parseWebhook(body, signature);
  if (event) await context.database.runAtomic((unit) => enqueueTask(unit, processPaymentEventTask, event));
}

export async function handleWebhookRequest(context: ServerContext, request: Request, response: Response) {
  try {
    if (request.method !== 'POST' || !request.rawBody || request.rawBody.length > MAX_REQUEST_BYTES) {
      throw new AppError('invalid_input', {
        reason: `Expected a POST body of at most ${MAX_REQUEST_BYTES} bytes`,
      });
    }
    await processWebhook(context, request.rawBody, request.get('x-razorpay-signature') ?? '');
    response.sendStatus(204);
  } catch (error) {
    sendErrorResponse(response, error, 'paymentWebhook');
  }
}
