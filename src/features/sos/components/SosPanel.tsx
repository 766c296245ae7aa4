import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ContactButton } from '@/components/ContactButton';
import { IconDisc } from '@/components/Icon';
import { Card, Column, Row } from '@/components/Layout';
import { PermissionDeniedBanner } from '@/components/PermissionDeniedBanner';
import type { StatusStyle } from '@/components/StatusChip';
import { TONES } from '@/constants/colors';
import { useAuthenticatedUserId } from '@/core/account';
import { useLiveQuery } from '@/core/server';
import { applyServerSosEvents, type LocalSos, raiseSos, usePositionStore, useSosStore } from '@/core/sos';
import type { Booking } from '@/domain/booking';
import { formatContact } from '@/domain/common/contact';
import { SECOND_MS } from '@/domain/common/time';
import { formatSosText, isApproximate, selectBookingSosEvents, type SosStatus } from '@/domain/sos';
import { openSmsDraft } from '@/lib/device/links';
import { useLocationPermission } from '@/lib/device/permissionStore';
import { useAction } from '@/lib/hooks/useAction';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { useNow } from '@/lib/hooks/useNow';
import { SosButton } from './SosButton';

const SMS_FALLBACK_DELAY_MS = 5 * SECOND_MS;

const PHASES: Record<SosStatus | 'sending' | 'unsent', StatusStyle & { message: string }> = {
  sending: { label: 'Sending', tone: 'info', icon: 'access-point', message: 'Contacting the control room.' },
  unsent: {
    label: 'Not sent',
    tone: 'danger',
    icon: 'access-point-off',
    message:
      'The control room has not received it. We keep trying while the app is open. Send it by SMS too.',
  },
  open: {
    label: 'Help requested',
    tone: 'warning',
    icon: 'lifebuoy',
    message: 'The control room is being alerted. Stay together, and stay where you are if it is safe.',
  },
  acknowledged: {
    label: 'Acknowledged',
    tone: 'success',
    icon: 'account-check-outline',
    message: 'The control room has seen your SOS. Keep your phone on.',
  },
  resolved: {
    label: 'Resolved',
    tone: 'success',
    icon: 'check-circle-outline',
    message: 'The control room has closed this SOS. You can send another.',
  },
};

interface SosProgressProps {
  sos: LocalSos;
  controlRoomPhone: string;
}

function SmsFallback({ sos, controlRoomPhone }: SosProgressProps) {
  const smsText = formatSosText(sos.request);
  const smsDraft = useAction(() => openSmsDraft(controlRoomPhone, smsText));
  // The retry timer stops when the screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <Button label="Send SOS by SMS" icon="message-alert-outline" isDestructive onPress={smsDraft.run} />
      {smsDraft.error && (
        <Banner
          tone="danger"
          message="This device cannot send an SMS. Send the text below from another phone."
        />
      )}
      <AppText variant="caption" selectable>
        To {formatContact(controlRoomPhone)}: {smsText}
      </AppText>
    </>
  );
}

function SosProgress({ sos, controlRoomPhone }: SosProgressProps) {
  const isOffline = useIsOffline();
  const hasTimedOut = useNow(SECOND_MS) - sos.request.requestedAt >= SMS_FALLBACK_DELAY_MS;
  const phase = sos.status ?? (isOffline || hasTimedOut ? 'unsent' : 'sending');
  const { label, tone, icon, message } = PHASES[phase];
  useAnnouncement(`${label}. ${message}`);

  return (
    <>
      <Row gap="md">
        <IconDisc name={icon} tone={tone} size={56} />
        <AppText variant="heading" color={TONES[tone].text} isScaleLimited>
          {label}
        </AppText>
      </Row>
      <AppText>{message}</AppText>
      {phase === 'unsent' && <SmsFallback sos={sos} controlRoomPhone={controlRoomPhone} />}
      {phase !== 'resolved' && !sos.request.position && (
        <Banner tone="warning" message="This SOS has no position. If you can, call and say where you are." />
      )}
    </>
  );
}

export function SosPanel({ booking }: { booking: Booking }) {
  const userId = useAuthenticatedUserId();
  const sos = useSosStore((state) => state.sosByBooking[booking.id]);
  const isLocationDenied = useLocationPermission() === 'denied';
  const isPositionApproximate = usePositionStore(
    ({ position }) => position !== null && isApproximate(position),
  );
  const { data: serverEvents } = useLiveQuery(userId ? selectBookingSosEvents(userId, booking.id) : null);
  useEffect(() => applyServerSosEvents(serverEvents ?? []), [serverEvents]);

  return (
    <Card>
      {sos && <SosProgress sos={sos} controlRoomPhone={booking.controlRoomPhone} />}
      {(!sos || sos.status === 'resolved') && (
        <Column gap="none">
          <SosButton onTrigger={() => raiseSos(booking.id)} />
        </Column>
      )}
      {isLocationDenied && (
        <PermissionDeniedBanner
          title="Location is off"
          message="An SOS still sends, but without your position."
        />
      )}
      {isPositionApproximate && !isLocationDenied && (
        <PermissionDeniedBanner
          title="Your position is only approximate"
          message="It may be out by a kilometre or more. Rescuers need precise location."
        />
      )}
      <Row canWrap>
        <ContactButton contact="112" isCompact={false} isDestructive />
        <ContactButton
          contact={booking.controlRoomPhone}
          label="Control room"
          accessibleLabel="Call the control room"
          isCompact={false}
        />
      </Row>
    </Card>
  );
}
