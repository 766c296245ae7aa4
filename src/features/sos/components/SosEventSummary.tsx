import { AppText } from '@/components/AppText';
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

export function listSosMarkers(event: SosEvent): MapMarker[] {
  const position = getSosPosition(event);
  return position ? [{ ...position, name: `SOS pin: ${event.leadName}`, color: COLORS.danger }] : [];
}

export function SosEventSummary({ event, now }: { event: SosEvent; now: number }) {
  const position = getSosPosition(event);
  return (
    <>
      <Row isSpread canWrap>
        <AppText variant="subheading">{event.leadName}</AppText>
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
    </>
  );
}
