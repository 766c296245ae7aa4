import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card, DashedRule, Section } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { type Booking, canEditDetails, isOrganiser } from '@/domain/booking';
import type { Passenger } from '@/domain/party';
import { PassengerActionsSheet } from '@/features/change';
import { PassengerRow } from '@/features/party';

export function TicketPassengers({ booking, now }: { booking: Booking; now: number }) {
  const navigation = useNavigation();
  const [selected, setSelected] = useState<Passenger | null>(null);
  const canEdit = isOrganiser(booking) && canEditDetails(booking, now);
  return (
    <Section title="Passengers">
      <Card>
        {booking.passengers.map((passenger) => (
          <PassengerRow
            key={passenger.id}
            passenger={passenger}
            isNotCleared={booking.notClearedPassengerIds.includes(passenger.id)}
            onPress={canEdit ? () => setSelected(passenger) : undefined}
          />
        ))}
        <DashedRule />
        <ListRow
          icon="clipboard-pulse-outline"
          title="Declarations"
          description="Health answers and waiver"
          onPress={() => navigation.navigate('DeclarationRecord', { bookingId: booking.id })}
        />
      </Card>
      {selected && (
        <PassengerActionsSheet booking={booking} passenger={selected} onClose={() => setSelected(null)} />
      )}
    </Section>
  );
}
