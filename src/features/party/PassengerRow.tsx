import { ListRow } from '@/components/ListRow';
import type { Passenger } from '@/domain/party';
import { describePassenger } from './describePassenger';

export function PassengerRow({ passenger, onPress }: { passenger: Passenger; onPress?: () => void }) {
  return (
    <ListRow
      icon="account-outline"
      title={passenger.name}
      description={describePassenger(passenger)}
      onPress={onPress}
    />
  );
}
