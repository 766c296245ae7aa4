import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Card } from '@/components/Layout';
import { Stepper } from '@/components/Stepper';
import { useTrailStore } from '@/core/trail';

const STEPS = [
  { label: 'Trek details', icon: 'image-filter-hdr' },
  { label: 'Daily pattern', icon: 'calendar-sync-outline' },
  { label: 'Booking opens', icon: 'ticket-confirmation-outline' },
] as const;

export function SetupChecklist() {
  const navigation = useNavigation();
  const hasTrek = useTrailStore((state) => state.trek !== null);
  return (
    <Card>
      <Stepper steps={STEPS} currentIndex={hasTrek ? 1 : 0} />
      {hasTrek ? (
        <EmptyState
          icon="calendar-sync-outline"
          title="Now set the slots"
          message="Choose the start times and quotas. Booking then opens for the next 30 days."
        >
          <Button label="Set the daily pattern" onPress={() => navigation.navigate('DailyPattern')} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="image-filter-hdr"
          title="Set up your trail"
          message="Two steps, and trekkers can start booking."
        >
          <Button label="Add trek details" onPress={() => navigation.navigate('TrekEditor')} />
        </EmptyState>
      )}
    </Card>
  );
}
