import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import { AppError } from '@/domain/common/errors';
import { parseReportStatus } from '../adapters/kannel';
import { isEqualInConstantTime } from '../common/hashing';
import { processEach } from '../database/batchProcessing';
import type { UnitOfWork } from '../database/UnitOfWork';
import { setChannelStatus } from '../runtime/channelStatus';
import type { ServerContext } from '../runtime/context';
import { sendErrorResponse } from '../runtime/errorMapping';
import { findAttemptedMessage } from './messageDelivery';
import { selectMessagesAwaitingReport } from './queries';
import { signReportId } from './sendMessage';

type ReportStatus = NonNullable<ReturnType<typeof parseReportStatus>>;

const MISSING_REPORT = 'the gateway has not reported that the operator took the message';
const FAILURES = {
  undelivered: 'the operator could not deliver it',
  rejected: 'the operator rejected the message',
};

async function applyReport(unit: UnitOfWork, reportId: string, status: ReportStatus): Promise<void> {
  // A phone that is switched off says nothing against the channel. A rejection usually means a DLT fault.
  await setChannelStatus(unit, 'sms', status === 'rejected' ? FAILURES.rejected : null);
  const [, attemptId, messageId] = /^(\w+)\.(.+)$/.exec(reportId) ?? [];
  const message = attemptId && messageId ? await findAttemptedMessage(unit, { attemptId, messageId }) : null;
  // Reports can arrive in any order, so an interim one never replaces a final one.
  if (!message || message.status === 'delivered' || (message.status === 'failed' && status === 'sent'))
    return;
  const outcome =
    status === 'sent' || status === 'delivered'
      ? { status, failure: null }
      : { status: 'failed' as const, failure: FAILURES[status] };
  unit.merge('messages', message.id, { ...outcome, reportDueAt: null });
}

export async function processSmsReport(
  context: ServerContext,
  parameters: Record<string, unknown>,
): Promise<void> {
  const reportId = String(parameters.id);
  if (!isEqualInConstantTime(String(parameters.signature), signReportId(context, reportId)))
    throw new AppError('forbidden');
  const status = parseReportStatus(parameters.status);
  if (status) await context.database.runAtomic((unit) => applyReport(unit, reportId, status));
}

export async function handleSmsReport(
  context: ServerContext,
  request: Request,
  response: Response,
): Promise<void> {
  try {
    await processSmsReport(context, request.query);
    response.sendStatus(204);
  } catch (error) {
    sendErrorResponse(response, error, 'smsReports');
  }
}

/** The message is not sent again, because the gateway still sends it when its operator link returns. */
export function flagUnconfirmedMessages({ database, clock }: ServerContext): Promise<void> {
  return processEach(database, selectMessagesAwaitingReport(clock.getTime()), ({ id, attemptId }) =>
    database.runAtomic(async (unit) => {
      if ((await findAttemptedMessage(unit, { messageId: id, attemptId }))?.status !== 'submitted') return;
      unit.merge('messages', id, { status: 'unconfirmed', failure: MISSING_REPORT, reportDueAt: null });
      await setChannelStatus(unit, 'sms', MISSING_REPORT);
    }),
  );
}
