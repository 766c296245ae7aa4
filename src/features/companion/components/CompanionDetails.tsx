import { useState } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { ConfirmSheet, Sheet } from '@/components/Sheet';
import { useDeclarationRecord } from '@/core/declaration';
import { useOperation } from '@/core/server';
import { type Booking, canEditDetails, isUpcoming } from '@/domain/booking';
import { type EmergencyContact, parseEmergencyContact } from '@/domain/common/contactFields';
import { formatVehicle } from '@/domain/party';
import { BLANK_EMERGENCY_CONTACT, describeEmergencyContact, EmergencyContactFields } from '@/features/party';

function EmergencyContactSheet({
  bookingId,
  initialContact,
  onClose,
}: {
  bookingId: string;
  initialContact: EmergencyContact | null;
  onClose: () => void;
}) {
  const [fields, setFields] = useState(initialContact ?? BLANK_EMERGENCY_CONTACT);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const saving = useOperation('setEmergencyContact', onClose);

  function submitForm(): void {
    setIsSubmitted(true);
    const contact = parseEmergencyContact(fields);
    if (contact.success) saving.run({ bookingId, emergencyContact: contact.data });
  }

  return (
    <Sheet title="Your emergency contact" onClose={onClose}>
      <EmergencyContactFields value={fields} onChange={setFields} shouldShowErrors={isSubmitted} />
      <ErrorBanner error={saving.error} />
      <Button label="Save" isLoading={saving.isPending} onPress={submitForm} />
    </Sheet>
  );
}

/** What a companion has in place of the organiser's vehicle, contact and change controls. */
export function CompanionDetails({ booking, now }: { booking: Booking; now: number }) {
  const [openSheet, setOpenSheet] = useState<'contact' | 'leave' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const leaving = useOperation('leaveTrip');
  const declaration = useDeclarationRecord(booking.id).record.data?.declarations.at(-1);
  const contact = declaration?.emergencyContact ?? null;
  return (
    <Card>
      <ListRow
        icon="account-star-outline"
        title={`Booked by ${booking.leadName}`}
        description="Only they can change or cancel the booking."
      />
      <ListRow icon="car-outline" title="Vehicle" description={formatVehicle(booking.vehicle)} />
      {declaration && (
        <ListRow
          icon="phone-alert-outline"
          title="Your emergency contact"
          description={describeEmergencyContact(contact)}
          onPress={isUpcoming(booking, now) ? () => setOpenSheet('contact') : undefined}
        />
      )}
      {canEditDetails(booking, now) && (
        <Button
          label="This is not my place"
          variant="text"
          isCompact
          isDestructive
          onPress={() => setOpenSheet('leave')}
        />
      )}
      {openSheet === 'contact' && (
        <EmergencyContactSheet bookingId={booking.id} initialContact={contact} onClose={closeSheet} />
      )}
      {openSheet === 'leave' && (
        <ConfirmSheet
          title="Remove this trip?"
          message={`The ticket leaves your account. The place stays booked, so tell ${booking.leadName}.`}
          confirmLabel="Remove from my trips"
          cancelLabel="Keep it"
          status={leaving}
          onConfirm={() => leaving.run({ bookingId: booking.id })}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
