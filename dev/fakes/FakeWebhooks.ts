import { createHmac } from 'node:crypto';
import { PAYMENT_CREDENTIALS } from '../settings';

export interface Webhook {
  body: string;
  signature: string;
}

export class FakeWebhooks {
  /** `delay` queues webhooks until `flush` is called. */
  mode: 'deliver' | 'duplicate' | 'delay' | 'drop' = 'deliver';
  deliver: (webhook: Webhook) => Promise<unknown> = async () => {};
  readonly delayed: Webhook[] = [];

  reset(): void {
    this.mode = 'deliver';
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
    if (this.mode === 'delay') this.delayed.push(webhook);

    const copyCount = { deliver: 1, duplicate: 2, delay: 0, drop: 0 }[this.mode];
    // A failed delivery is not retried, which leaves recovery to the reconciliation job.
    for (let index = 0; index < copyCount; index++) this.deliver(webhook).catch(() => {});
  }

  async flush({ isReversed = false } = {}): Promise<void> {
    const webhooks = this.delayed.splice(0);
    for (const webhook of isReversed ? webhooks.reverse() : webhooks) await this.deliver(webhook);
  }
}
