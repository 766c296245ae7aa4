import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useNow } from '@/lib/hooks/useNow';
import { useAuthenticatedUserId, useRole } from '@/core/account/useSession';
import { MINUTE_MS, toTrailDate } from '@/domain/common/time';
import { useTrailStore } from '@/core/trail/trailStore';
import { startAuthSync, startProfileSync } from '@/core/account/accountSync';
import {
  startAcknowledgementSync,
  startAlertSync,
  startPushSync,
  startReminderSync,
} from '@/core/alert/alertSync';
import { startBookingSync } from '@/core/booking/bookingSync';
import { startDeviceSync } from '@/core/server/deviceSync';
import { startControlRoomSync, startGateSync } from '@/core/gate/gateSync';
import { startCurrentNoticeSync, startTrailSync } from '@/core/trail/trailSync';
import { startLocationSharing, startSosSync } from '@/core/sos/sosSync';
import { combineDisposers } from '@/lib/worker';

/** Owns the lifetime of every long-running listener and worker. */
export function useAppSync(): void {
  const userId = useAuthenticatedUserId();
  const role = useRole();
  // Queries that contain a date restart when the date changes.
  const today = toTrailDate(useNow(MINUTE_MS));
  const noticeIds = useTrailStore(useShallow((state) => state.notices.map((notice) => notice.id)));

  useEffect(
    () =>
      combineDisposers([
        startDeviceSync(),
        startAuthSync(),
        startTrailSync(),
        startReminderSync(),
        startLocationSharing(),
        startSosSync(),
      ]),
    [],
  );
  useEffect(() => startCurrentNoticeSync(today), [today]);
  useEffect(() => startPushSync(userId, role), [userId, role]);

  useEffect(
    () => (userId ? combineDisposers([startProfileSync(userId), startAlertSync(userId)]) : undefined),
    [userId],
  );
  useEffect(() => (userId ? startBookingSync(userId, today) : undefined), [userId, today]);
  useEffect(
    () => (userId && noticeIds.length > 0 ? startAcknowledgementSync(userId, noticeIds) : undefined),
    [userId, noticeIds],
  );

  useEffect(() => (userId && role === 'gate' ? startGateSync(today) : undefined), [userId, role, today]);
  useEffect(() => (userId && role === 'admin' ? startControlRoomSync() : undefined), [userId, role]);
}
