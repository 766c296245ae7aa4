import { Banner, ErrorBanner } from '@/components/Banner';
import { BookingIdForm } from '@/components/BookingIdForm';
import { Screen } from '@/components/Screen';
import { useOperation } from '@/core/server';
import { DeclarationRecordView } from '../components/DeclarationRecordView';

export function DeclarationLookupScreen() {
  const lookup = useOperation('readDeclarations');
  return (
    <Screen title="Find declarations">
      <Banner
        tone="neutral"
        icon="shield-lock-outline"
        message="Health answers are private. Each look-up is logged under your name."
      />
      <BookingIdForm isLoading={lookup.isPending} onSubmit={(bookingId) => lookup.run({ bookingId })} />
      <ErrorBanner error={lookup.error} />
      {lookup.result && <DeclarationRecordView record={lookup.result} />}
    </Screen>
  );
}
