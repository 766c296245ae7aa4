import { useNavigation } from '@react-navigation/native';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import {
  type Booking,
  findCancelRestriction,
  findReplacementRestriction,
  quoteRemoval,
  RESTRICTION_MESSAGES,
} from '@/domain/booking';
import { formatRupees } from '@/domain/common/money';
import type { Passenger } from '@/domain/party';
import { useNow } from '@/lib/hooks/useNow';

interface PassengerActionsSheetProps {
  booking: Booking;
  passenger: Passenger;
  onClose: () => void;
}

export function PassengerActionsSheet({ booking, passenger, onClose }: PassengerActionsSheetProps) {
  const navigation = useNavigation();
  const now = useNow();
  const actions = [
    {
      route: 'CorrectPassenger',
      icon: 'pencil-outline',
      title: 'Correct name or ID number',
      description: 'For a typing mistake',
      restriction: null,
    },
    {
      route: 'ReplacePassenger',
      icon: 'account-switch-outline',
      title: 'Replace',
      description: 'Someone else takes this place',
      restriction: findReplacementRestriction(booking, passenger.id, now),
    },
    {
      route: 'RemovePassengers',
      icon: 'account-minus-outline',
      title: 'Remove',
      description: `${formatRupees(quoteRemoval(booking, [passenger.id], now).refundAmount)} is refunded`,
      restriction: findCancelRestriction(booking, now) ?? (booking.count > 1 ? null : 'nobody_left'),
    },
  ] as const;

  function openAction(route: (typeof actions)[number]['route']): void {
    onClose();
    navigation.navigate(route, { bookingId: booking.id, passengerId: passenger.id });
  }

  return (
    <Sheet title={passenger.name} onClose={onClose}>
      {actions.map(({ route, restriction, ...row }) =>
        restriction ? (
          <ListRow key={route} {...row} tone="neutral" description={RESTRICTION_MESSAGES[restriction]} />
        ) : (
          <ListRow key={route} {...row} onPress={() => openAction(route)} />
        ),
      )}
    </Sheet>
  );
}
