import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconDisc } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { ConfirmSheet } from '@/components/Sheet';
import type { StatusStyle } from '@/components/StatusChip';
import { TONES } from '@/constants/colors';
import { isCallingForHelp, isSendingPositions, type LocalSos, reportSafe, SOS_OUTBOX } from '@/core/sos';
import type { Booking } from '@/domain/booking';
import { formatContact } from '@/domain/common/contact';
import { formatAge, SECOND_MS } from '@/domain/common/time';
import { formatSosText, type SosStatus } from '@/domain/sos';
import { openSmsDraft } from '@/lib/device/links';
import { useLocationPermission } from '@/lib/device/permissionStore';
import { useAction } from '@/lib/hooks/useAction';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { useNow } from '@/lib/hooks/useNow';
import { usePendingPayloads } from '@/lib/outbox/outboxStore';

const SMS_FALLBACK_DELAY_MS = 5 * SECOND_MS;

type SosPhase = SosStatus | 'sending' | 'unsent' | 'withdrawn' | 'safeUnsent' | 'safe';

const PHASES: Record<SosPhase, StatusStyle & { message: string }> = {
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
  withdrawn: {
    label: 'SOS withdrawn',
    tone: 'success',
    icon: 'check-circle-outline',
    message: 'It will not be sent. If you sent it by SMS too, tell the control room that you are safe.',
  },
  safeUnsent: {
    label: 'Not told yet',
    tone: 'warning',
    icon: 'access-point-off',
    message: 'The control room does not know yet that you are safe. We keep trying. Call them if you can.',
  },
  safe: {
    label: 'Marked safe',
    tone: 'success',
    icon: 'check-circle-outline',
    message: 'The control room is being told that you are safe. They may call before they close the SOS.',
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
  booking: Booking;
}

function SmsFallback({ sos, booking: { controlRoomPhone } }: SosProgressProps) {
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

function getPhase({ request, status }: LocalSos, isQueued: boolean, isStalled: boolean): SosPhase {
  if (status === 'resolved') return status;
  if (request.safeAt === null) return status ?? (isStalled ? 'unsent' : 'sending');
  if (status === null) return 'withdrawn';
  return isQueued ? 'safeUnsent' : 'safe';
}

export function SosProgress({ sos, booking }: SosProgressProps) {
  const { request } = sos;
  const now = useNow(SECOND_MS);
  const isOffline = useIsOffline();
  const isLocationGranted = useLocationPermission() === 'granted';
  const isQueued = usePendingPayloads(SOS_OUTBOX).some(({ sosId }) => sosId === request.sosId);
  const [isConfirming, setIsConfirming] = useState(false);
  const isStalledSince = (epochMs: number) => isOffline || now - epochMs >= SMS_FALLBACK_DELAY_MS;
  const phase = getPhase(sos, isQueued, isStalledSince(request.requestedAt));
  const { label, tone, icon, message } = PHASES[phase];
  const lacksPosition = sos.status === null ? !request.position : !sos.hasServerPosition;
  const isPositionStalled =
    lacksPosition && request.firstPosition !== null && isStalledSince(request.firstPosition.at);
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
      {isCallingForHelp(sos) && (
        <>
          {lacksPosition && (
            <Banner
              tone="warning"
              message={
                request.position
                  ? 'The control room does not have your position yet.'
                  : 'This SOS has no position. If you can, call and say where you are.'
              }
            />
          )}
          {(phase === 'unsent' || isPositionStalled) && <SmsFallback sos={sos} booking={booking} />}
          <AppText variant="caption">
            Asked {formatAge(request.requestedAt, now)}.
            {isLocationGranted &&
              isSendingPositions(sos, booking, now) &&
              ' This SOS sends your position as you move, until you are safe or exit.'}
          </AppText>
          <Button
            label="We are safe now"
            icon="shield-check-outline"
            variant="outlined"
            onPress={() => setIsConfirming(true)}
          />
          {isConfirming && (
            <ConfirmSheet
              title="Is everyone safe?"
              message={
                sos.status === null
                  ? 'This withdraws the SOS, so that it is not sent when you have signal.'
                  : 'The control room is told that you no longer need help.'
              }
              confirmLabel="Yes, we are safe"
              cancelLabel="We still need help"
              onConfirm={() => reportSafe(sos)}
              onClose={() => setIsConfirming(false)}
            />
          )}
        </>
      )}
    </>
  );
}
