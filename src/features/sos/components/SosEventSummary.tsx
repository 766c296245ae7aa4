import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { StatusChip, type StatusStyle } from '@/components/StatusChip';
import { COLORS } from '@/constants/colors';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatPeople } from '@/domain/common/text';
import { formatAge } from '@/domain/common/time';
import { formatPosition, getSosPosition, type SosEvent, type SosStatus } from '@/domain/sos';
import type { MapMarker } from '@/features/map';

const STATUS_STYLES: Record<SosStatus, StatusStyle> = {
  open: { label: 'Open', tone: 'danger', icon: 'alarm-light' },
  acknowledged: { label: 'Acknowledged', tone: 'warning', icon: 'account-check-outline' },
  resolved: { label: 'Resolved', tone: 'success', icon: 'check-circle-outline' },
};

/** `label` is drawn on the pin, to tell several events apart. */
export function listSosMarkers(event: SosEvent, label?: string): MapMarker[] {
  const position = getSosPosition(event);
  return position
    ? [{ ...position, label: `SOS${label ? ` ${label}` : ''}: ${event.leadName}`, color: COLORS.danger }]
    : [];
}

export function SosEventSummary({
  event,
  now,
  pinLabel,
}: {
  event: SosEvent;
  now: number;
  pinLabel?: string;
}) {
  const position = getSosPosition(event);
  return (
    <>
      <Row isSpread canWrap>
        <AppText variant="subheading">{pinLabel ? `${pinLabel}. ${event.leadName}` : event.leadName}</AppText>
        <StatusChip {...STATUS_STYLES[event.status]} />
      </Row>
      <AppText>
        {formatPeople(event.count)} · {formatBookingId(event.bookingId)} · {formatAge(event.requestedAt, now)}
      </AppText>
      <Row>
        <Icon name={position ? 'map-marker' : 'map-marker-off-outline'} color={COLORS.danger} />
        <AppText variant="caption" selectable>
          {position
            ? `${formatPosition(position)}, taken ${formatAge(position.at, now)}`
            : 'No position was sent'}
        </AppText>
      </Row>
      {event.safeAt !== null && event.status !== 'resolved' && (
        <Banner
          tone="success"
          message={`They said that they are safe ${formatAge(event.safeAt, now)}. Confirm it, then resolve.`}
        />
      )}
    </>
  );
}
