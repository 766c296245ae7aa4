import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import { MAX_REQUEST_BYTES } from '@/core/models/contract';
import { AppError } from '@/core/models/errors';
import type { ServerContext } from '../context';
import { sendErrorResponse } from '../runtime/errorMapping';
import { synchronizeRefund } from './refundProcessing';
import { settleOrder } from './settlement';

/** An event only selects what to re-read from the processor, so duplicates and reordering are harmless. */
export async function processWebhook(context: ServerContext, body: Buffer, signature: string): Promise<void> {
  const event = context.payments.parseWebhook(body, signature);
  if (!event) return;
  if ('refundReference' in event) {
    await synchronizeRefund(context, event.refundReference);
    return;
  }
  const order = await context.database.find('orders', event.orderId);
  if (order) await settleOrder(context, order);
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
