import { ContactButton } from '@/components/ContactButton';
import { Card, Column, Row } from '@/components/Layout';
import { PermissionDeniedBanner } from '@/components/PermissionDeniedBanner';
import { isCallingForHelp, raiseSos, usePositionStore, useSosStore } from '@/core/sos';
import type { Booking } from '@/domain/booking';
import { isApproximate } from '@/domain/sos';
import { useLocationPermission } from '@/lib/device/permissionStore';
import { SosButton } from './SosButton';
import { SosProgress } from './SosProgress';

export function SosPanel({ booking }: { booking: Booking }) {
  const sos = useSosStore((state) => state.sosByBooking[booking.id]);
  const isLocationDenied = useLocationPermission() === 'denied';
  const isPositionApproximate = usePositionStore(
    ({ position }) => position !== null && isApproximate(position),
  );

  return (
    <Card>
      {sos && <SosProgress key={sos.request.sosId} sos={sos} booking={booking} />}
      {(!sos || !isCallingForHelp(sos)) && (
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
