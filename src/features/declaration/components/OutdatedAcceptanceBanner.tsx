import { Banner } from '@/components/Banner';
import { useDraftStore } from '@/core/booking';

/** Rendered while the waiver is not accepted. Shows nothing unless it had been accepted before. */
export function OutdatedAcceptanceBanner() {
  const wasAccepted = useDraftStore((state) => state.declarations.acceptanceKey !== null);
  if (!wasAccepted) return null;
  return (
    <Banner
      tone="warning"
      message="The form or your group has changed since you accepted. Please read it and accept again."
    />
  );
}
