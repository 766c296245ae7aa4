import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { startAuthSync, startProfileSync, useAuthenticatedUserId, useRole } from '@/core/account';
import { startAlertSync, startNotificationBaseline, startPushSync } from '@/core/alert';
import { startBookingSync, startReminderSync } from '@/core/booking';
import { startDeclarationSync } from '@/core/declaration';
import { startCheckoutRecovery, startDeletedAccountCheck, startOutbox } from '@/core/flows';
import { clearRoster, startGateSync } from '@/core/gate';
import {
  startAcknowledgementSync,
  startNoticeSync,
  startPendingReportSync,
  useNoticeStore,
} from '@/core/notice';
import { startDeviceSync } from '@/core/server';
import { startControlRoomSync, startLocationSharing, startSosRefinement, startSosSync } from '@/core/sos';
import { startTrailSync } from '@/core/trail';
import { startWaitlistSync } from '@/core/waitlist';
import { MINUTE_MS, toTrailDate } from '@/domain/common/time';
import { useNow } from '@/lib/hooks/useNow';
import { runDetached } from '@/lib/logger';
import { combineDisposers } from '@/lib/worker';

/** Owns the lifetime of every long-running listener and worker. */
export function useAppSync(): void {
  const userId = useAuthenticatedUserId();
  const role = useRole();
  // Queries that contain a date restart when the date changes.
  const today = toTrailDate(useNow(MINUTE_MS));
  const noticeIds = useNoticeStore(useShallow((state) => state.notices.map((notice) => notice.id)));

  useEffect(
    () =>
      combineDisposers([
        startOutbox(),
        startDeviceSync(),
        startNotificationBaseline(),
        startAuthSync(),
        startDeletedAccountCheck(),
        startTrailSync(),
        startReminderSync(),
        startLocationSharing(),
        startSosRefinement(),
      ]),
    [],
  );
  useEffect(() => startNoticeSync(today), [today]);
  useEffect(() => startPushSync(userId, role), [userId, role]);

  useEffect(
    () =>
      userId
        ? combineDisposers([
            startProfileSync(userId),
            startAlertSync(userId),
            startCheckoutRecovery(),
            startDeclarationSync(),
            startSosSync(userId),
            startWaitlistSync(userId),
          ])
        : undefined,
    [userId],
  );
  useEffect(() => (userId ? startBookingSync(userId, today) : undefined), [userId, today]);
  useEffect(
    () => (userId && noticeIds.length > 0 ? startAcknowledgementSync(userId, noticeIds) : undefined),
    [userId, noticeIds],
  );

  useEffect(() => (userId && role === 'gate' ? startGateSync(today) : undefined), [userId, role, today]);
  useEffect(
    () => (role === 'gate' ? undefined : runDetached('roster_removal_failed', clearRoster())),
    [role],
  );
  useEffect(
    () =>
      userId && role === 'admin'
        ? combineDisposers([startControlRoomSync(), startPendingReportSync()])
        : undefined,
    [userId, role],
  );
}
