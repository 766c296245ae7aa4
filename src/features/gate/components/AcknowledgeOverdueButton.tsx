import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useOperation } from '@/core/server';
import type { RosterEntry } from '@/domain/gate';

/** Stops the repeated alerts to the control room. The group stays overdue until it is back. */
export function AcknowledgeOverdueButton({ entry }: { entry: RosterEntry }) {
  const acknowledgement = useOperation('acknowledgeOverdue');
  if (entry.nextOverdueAlertAt === null) return null;
  return (
    <>
      <ErrorBanner error={acknowledgement.error} />
      <Button
        label="Acknowledge"
        accessibleLabel={`Acknowledge that ${entry.leadName} is overdue`}
        isCompact
        isLoading={acknowledgement.isPending}
        onPress={() => acknowledgement.run({ bookingId: entry.id })}
      />
    </>
  );
}
