import { ListRow } from '@/components/ListRow';
import type { Passenger } from '@/domain/party';
import { describePassenger } from './describePassenger';

interface PassengerRowProps {
  passenger: Passenger;
  isNotCleared?: boolean;
  onPress?: () => void;
}

export function PassengerRow({ passenger, isNotCleared, onPress }: PassengerRowProps) {
  return (
    <ListRow
      icon={isNotCleared ? 'account-cancel-outline' : 'account-outline'}
      tone={isNotCleared ? 'danger' : undefined}
      title={isNotCleared ? `${passenger.name}: Not cleared` : passenger.name}
      description={describePassenger(passenger)}
      onPress={onPress}
    />
  );
}
