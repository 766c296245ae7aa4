import { Router } from 'express';
import type { Fakes } from '../fakes/startFakes';
import type { OffsetClock } from './OffsetClock';

const HANGING_PAYMENT_DELAY_MS = 20_000;

/** The HTTP API behind the dev panel and the test payment sheet. */
export function createControlRoutes(
  { inbox, processor }: Fakes,
  clock: OffsetClock,
  runJobs: () => Promise<void>,
): Router {
  function captureIfPending(paymentId: string): void {
    if (processor.state.payments[paymentId]?.status === 'created')
      processor.setPaymentStatus(paymentId, 'captured');
  }

  return Router()
    .get('/messages', (_request, response) => {
      response.json(
        inbox.messages.slice(-20).map(({ channel, to, subject, text }) => ({ channel, to, subject, text })),
      );
    })
    .post('/clock', async (request, response) => {
      const { advanceMs } = request.body as { advanceMs: number | null };
      clock.setTime(advanceMs === null ? Date.now() : clock.getTime() + advanceMs);
      await runJobs();
      response.json(null);
    })
    .post('/payments', (request, response) => {
      const { orderId, status } = request.body as {
        orderId: string;
        status: 'captured' | 'failed' | 'created';
      };
      const receipt = processor.createPayment(orderId, { status });
      setTimeout(captureIfPending, HANGING_PAYMENT_DELAY_MS, receipt.paymentId).unref();
      response.json(status === 'captured' ? receipt : null);
    });
}
