import { Card } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import type { RouteProps } from '@/components/RouteProps';
import { Screen } from '@/components/Screen';
import { useSession } from '@/core/account';
import { useBookings } from '@/core/booking';
import { ROLE_LABELS } from '@/domain/account';
import { formatContact } from '@/domain/common/contact';
import { AccountActions } from '@/features/account';

const ADMIN_LINKS = [
  { screen: 'Bookings', icon: 'ticket-outline', title: 'Bookings' },
  { screen: 'OfficeOnTrail', icon: 'hiking', title: 'On trail' },
  { screen: 'Takings', icon: 'cash-multiple', title: 'Takings' },
  { screen: 'TrekEditor', icon: 'image-filter-hdr', title: 'Trek details and fares' },
  { screen: 'DailyPattern', icon: 'calendar-sync-outline', title: 'Daily pattern' },
  { screen: 'CloseDates', icon: 'calendar-remove-outline', title: 'Close dates' },
  { screen: 'Refunds', icon: 'cash-refund', title: 'Refunds' },
  { screen: 'FormVersions', icon: 'clipboard-edit-outline', title: 'Declaration form' },

  { screen: 'Staff', icon: 'account-key-outline', title: 'Staff' },
  { screen: 'SystemStatus', icon: 'heart-pulse', title: 'System status' },
  { screen: 'AuditLog', icon: 'history', title: 'Activity log' },
] as const;

export function StaffMenuScreen({ navigation }: RouteProps) {
  const session = useSession();
  const hasBookings = useBookings().length > 0;
  return (
    <Screen title="Menu">
      {session && (
        <Card>
          <ListRow
            icon="badge-account-outline"
            title={ROLE_LABELS[session.role]}
            description={formatContact(session.contact)}
          />
          {hasBookings && (
            <ListRow
              icon="ticket-confirmation-outline"
              title="My own trips"
              onPress={() => navigation.navigate('StaffTrips')}
            />
          )}
        </Card>
      )}
      {session?.role === 'admin' && (
        <Card>
          {ADMIN_LINKS.map(({ screen, icon, title }) => (
            <ListRow key={screen} icon={icon} title={title} onPress={() => navigation.navigate(screen)} />
          ))}
        </Card>
      )}
      <AccountActions />
    </Screen>
  );
}
