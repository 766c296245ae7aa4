import { AppText } from '@/components/AppText';
import { FormScreen } from '@/components/FormScreen';
import type { BookingRouteProps } from '@/components/RouteProps';
import { COLORS } from '@/constants/colors';
import { useOperation } from '@/core/server';
import type { Booking } from '@/domain/booking';
import { BookingLoader } from '../components/BookingLoader';
import { NewAdultCards, useNewAdults } from '../components/NewAdultCards';
import { useChangeBlocker } from '../useChangeBlocker';

const TITLE = 'Responsible adult';

function ResponsibleAdultForm({ booking }: { booking: Booking }) {
  const newAdults = useNewAdults(booking, booking.passengers);
  const saving = useOperation('setResponsibleAdults');
  const blocker = useChangeBlocker(null, newAdults.problem);
  const { responsibleAdults, minors } = newAdults;
  return (
    <FormScreen
      title={TITLE}
      submitLabel="Save"
      onSubmit={() => saving.run({ bookingId: booking.id, responsibleAdults })}
      isDirty={Object.keys(responsibleAdults).length > 0}
      disabledReason={blocker}
      status={saving}
    >
      <AppText color={COLORS.textSecondary}>
        {minors.length > 0
          ? 'A child is cleared only while a cleared adult is responsible for them.'
          : 'No child on this booking needs another adult.'}
      </AppText>
      <NewAdultCards newAdults={newAdults} />
    </FormScreen>
  );
}

export function ResponsibleAdultScreen({ route }: BookingRouteProps) {
  return (
    <BookingLoader title={TITLE} {...route.params}>
      {(booking) => <ResponsibleAdultForm booking={booking} />}
    </BookingLoader>
  );
}
