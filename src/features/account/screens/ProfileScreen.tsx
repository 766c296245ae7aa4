import { useNavigation } from '@react-navigation/native';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Card, Section } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SwitchRow } from '@/components/Toggles';
import { savePreferences, useProfileStore, useSession } from '@/core/account';
import { useSavedItems } from '@/core/party';
import { formatContact } from '@/domain/common/contact';
import { formatRegistration, VEHICLE_TYPE_LABELS } from '@/domain/party';
import { PassengerRow } from '@/features/party';
import { OfflineBanner } from '@/features/shell';
import { useLocationPermission } from '@/lib/device/permissionStore';
import { useAction } from '@/lib/hooks/useAction';
import { AccountActions } from '../components/AccountActions';

const VEHICLE_ICONS = { 'two-wheeler': 'motorbike', car: 'car-outline', bus: 'bus' } as const;

async function saveSharingDefault(shareLocationDefault: boolean): Promise<void> {
  await savePreferences({ shareLocationDefault });
  if (shareLocationDefault) await useLocationPermission.request();
}

function ProfileContent({ contact }: { contact: string }) {
  const navigation = useNavigation();
  const preferences = useProfileStore((state) => state.preferences);
  const { passengers, vehicles } = useSavedItems();
  const sharingUpdate = useAction(saveSharingDefault);
  return (
    <>
      <OfflineBanner message="Changes are sent when you are connected." />
      <Card>
        <ListRow
          icon="account-outline"
          title={preferences.displayName || 'Add your name'}
          description={formatContact(contact)}
          onPress={() => navigation.navigate('ProfileDetails')}
        />
        <ListRow
          icon="phone-alert-outline"
          title="Emergency contact"
          description={preferences.emergencyContact?.name ?? 'Not added'}
          onPress={() => navigation.navigate('ProfileDetails')}
        />
      </Card>
      <Section title="Saved passengers">
        <Card>
          {passengers.map((passenger) => (
            <PassengerRow
              key={passenger.id}
              passenger={passenger}
              onPress={() => navigation.navigate('SavedPassenger', { passengerId: passenger.id })}
            />
          ))}
          <ListRow
            icon="plus"
            title="Add a passenger"
            onPress={() => navigation.navigate('SavedPassenger')}
          />
        </Card>
      </Section>
      <Section title="Saved vehicles">
        <Card>
          {vehicles.map(({ id, regNumber, type }) => (
            <ListRow
              key={id}
              icon={VEHICLE_ICONS[type]}
              title={formatRegistration(regNumber)}
              description={VEHICLE_TYPE_LABELS[type]}
              onPress={() => navigation.navigate('SavedVehicle', { vehicleId: id })}
            />
          ))}
          <ListRow icon="plus" title="Add a vehicle" onPress={() => navigation.navigate('SavedVehicle')} />
        </Card>
      </Section>
      <Section title="Settings">
        <Card>
          <ListRow
            icon="bell-outline"
            title="Notification settings"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <SwitchRow
            label="Share my location on treks"
            description="From entry to exit, the control room gets your position every 5 minutes."
            value={preferences.shareLocationDefault}
            onChange={sharingUpdate.run}
          />
          <ErrorBanner error={sharingUpdate.error} />
        </Card>
      </Section>
      <AccountActions />
    </>
  );
}

export function ProfileScreen() {
  const navigation = useNavigation();
  const session = useSession();
  return (
    <Screen title="Profile" isTab>
      {session ? (
        <ProfileContent contact={session.contact} />
      ) : (
        <EmptyState
          icon="account-circle-outline"
          title="You are not signed in"
          message="Sign in to book a pass, keep your tickets and save your group."
        >
          <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
          <Button label="Privacy notice" variant="text" onPress={() => navigation.navigate('Privacy')} />
        </EmptyState>
      )}
    </Screen>
  );
}
