import { getRescueContact, ROLE_LABELS } from '@/domain/account';
import { getRoleTopic } from '@/domain/alert';
import { isSosAvailable, selectBookingsFrom, selectCompanionTrips } from '@/domain/booking';
import { AppError } from '@/domain/common/errors';
import { MESSAGE_RETENTION_DAYS } from '@/domain/common/retention';
import { DAY_MS } from '@/domain/common/time';
import {
  applySighting,
  createReportNotification,
  createSightingTitle,
  formatSighting,
  MAX_EARLIER_SIGHTINGS,
  REPORT_STATUS_LABELS,
  requiresNotification,
  type SightingReport,
} from '@/domain/notice';
import { getActiveUser, recordAudit } from '../account';
import { enqueuePush, type Message, notifyControlRoom, notifyUser, toSmsDate, toSmsTime } from '../alert';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import type { Caller, Handler } from '../runtime/handler';
import { consumeRateLimit, RATE_LIMITS } from '../runtime/rateLimit';
import { SMS_SPECIES_NAMES } from './noticeMessages';
import { reviseNotice } from './noticeStore';

/** Returns the caller's name on a trek that was under way at `seenAt`, or is now. Throws if there is none. */
async function findTrekkerName(unit: UnitOfWork, userId: string, seenAt: number): Promise<string> {
  const trips = await Promise.all([
    unit.list(selectBookingsFrom(userId, unit.now - 7 * DAY_MS)),
    unit.list(selectCompanionTrips(userId)),
  ]);
  const trip = trips
    .flat()
    .find((booking) => isSosAvailable(booking, seenAt) || isSosAvailable(booking, unit.now));
  if (!trip) throw new AppError('report_outside_trek');
  return trip.passengers.find(({ id }) => id === trip.ownPassengerId)?.name ?? trip.leadName;
}

function alertAdministrators(context: ServerContext, unit: UnitOfWork, report: SightingReport): void {
  const notification = createReportNotification(report);
  enqueuePush(context, unit, getRoleTopic('admin'), notification);
  if (notification.severity === 'info') return;
  const { species, seenAt } = report.sighting;
  const message: Message = {
    subject: notification.title,
    paragraphs: [
      formatSighting(report.sighting),
      `From: ${report.reporterName}, ${report.reporterContact}`,
      'Publish or dismiss it under Notices in Shola Pass.',
    ],
    sms: {
      template: 'sightingReported',
      values: { species: SMS_SPECIES_NAMES[species], date: toSmsDate(seenAt), time: toSmsTime(seenAt) },
    },
  };
  notifyControlRoom(context, unit, message, { topic: notification.id });
}

export const reportSighting: Handler<'reportSighting'> = (
  context,
  { reportId, sighting },
  { userId, role },
) =>
  context.database.runAtomic(async (unit) => {
    const [existing, user] = await Promise.all([
      unit.find('sightingReports', reportId),
      getActiveUser(unit, userId),
    ]);
    if (existing?.userId === userId) return;
    if (existing) throw new AppError('forbidden');
    await consumeRateLimit(context.database, unit, RATE_LIMITS.sightingReports, userId);

    // A report may come from an offline phone with a wrong clock, and is not refused for that.
    const seenAt = Math.min(sighting.seenAt, unit.now);
    const report: SightingReport = {
      id: reportId,
      userId,
      reporterName: role === 'trekker' ? await findTrekkerName(unit, userId, seenAt) : ROLE_LABELS[role],
      reporterContact: getRescueContact(user),
      sighting: { ...sighting, seenAt },
      status: 'pending',
      noticeId: null,
      createdAt: unit.now,
      expiresAt: unit.now + MESSAGE_RETENTION_DAYS * DAY_MS,
    };
    unit.set('sightingReports', reportId, report);
    alertAdministrators(context, unit, report);
  });

/** Records what became of a pending report, and tells its reporter. */
export function resolveReport(
  context: ServerContext,
  unit: UnitOfWork,
  caller: Caller,
  report: SightingReport,
  outcome: Pick<SightingReport, 'status' | 'noticeId'>,
): void {
  if (report.status !== 'pending') throw new AppError('report_handled');
  const title = createSightingTitle(report.sighting);
  unit.set('sightingReports', report.id, { ...report, ...outcome });
  recordAudit(unit, caller, 'report_handled', `${title}: ${outcome.status}`);
  notifyUser(context, unit, report.userId, {
    id: `report-${report.id}-${outcome.status}`,
    category: 'wildlife',
    severity: 'info',
    canBeMuted: true,
    title: `Your report: ${REPORT_STATUS_LABELS[outcome.status].toLowerCase()}`,
    body: `${title}. Thank you for telling us.`,
    subject: outcome.noticeId ? { kind: 'notice', id: outcome.noticeId } : { kind: 'report', id: report.id },
    createdAt: unit.now,
  });
}

export const mergeReport: Handler<'mergeReport'> = (context, { reportId, noticeId }, caller) =>
  context.database.runAtomic(async (unit) => {
    const [report, notice] = await Promise.all([
      unit.get('sightingReports', reportId),
      unit.get('notices', noticeId),
    ]);
    if (report.noticeId === noticeId) return;
    if (!notice.sighting || notice.endsAt <= unit.now) throw new AppError('notice_ended');
    resolveReport(context, unit, caller, report, { status: 'merged', noticeId });

    // A report that arrives late must not move the advisory back to an earlier place.
    const [latest = report.sighting, ...earlier] = [
      report.sighting,
      notice.sighting,
      ...notice.earlierSightings,
    ].sort((first, second) => second.seenAt - first.seenAt);
    const changes = {
      ...applySighting(notice, latest),
      earlierSightings: earlier.slice(0, MAX_EARLIER_SIGHTINGS),
    };
    reviseNotice(context, unit, notice, changes, requiresNotification(notice, changes));
  });

export const dismissReport: Handler<'dismissReport'> = (context, { reportId }, caller) =>
  context.database.runAtomic(async (unit) => {
    const report = await unit.get('sightingReports', reportId);
    if (report.status !== 'dismissed')
      resolveReport(context, unit, caller, report, { status: 'dismissed', noticeId: null });
  });
