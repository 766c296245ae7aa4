import { createHmac } from 'node:crypto';
import { PAYMENT_CREDENTIALS } from '../settings';

export interface Webhook {
  body: string;
  signature: string;
}

export class FakeWebhooks {
  /** `delay` queues webhooks until `flush` is called. */
  mode: 'deliver' | 'delay' | 'drop' = 'deliver';
  /** How many times each webhook is sent. */
  copyCount = 1;
  deliver: (webhook: Webhook) => Promise<unknown> = async () => {};
  readonly delayed: Webhook[] = [];

  reset(): void {
    this.mode = 'deliver';
    this.copyCount = 1;
    this.delayed.length = 0;
  }

  deliverTo(url: string): void {
    this.deliver = ({ body, signature }) =>
      fetch(url, {
        method: 'POST',
        body,
        headers: { 'Content-Type': 'application/json', 'X-Razorpay-Signature': signature },
      });
  }

  emit(event: string, payload: object): void {
    const body = JSON.stringify({ entity: 'event', event, payload });
    const webhook = {
      body,
      signature: createHmac('sha256', PAYMENT_CREDENTIALS.webhookSecret).update(body).digest('hex'),
    };
    for (let index = 0; index < this.copyCount; index++) {
      if (this.mode === 'delay') this.delayed.push(webhook);
      // A failed delivery is not retried, which leaves recovery to the reconciliation job.
      if (this.mode === 'deliver') this.deliver(webhook).catch(() => {});
    }
  }

  async flush({ isReversed = false } = {}): Promise<void> {
    const webhooks = this.delayed.splice(0);
    for (const webhook of isReversed ? webhooks.reverse() : webhooks) await this.deliver(webhook);
  }
}
