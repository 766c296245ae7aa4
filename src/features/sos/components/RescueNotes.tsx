import { AppText } from '@/components/AppText';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ContactButton } from '@/components/ContactButton';
import { Card, Column, DashedRule, DetailRow } from '@/components/Layout';
import { useOperation } from '@/core/server';
import { getQuestions, listLatestRevisions } from '@/domain/declaration';
import { describeRevision, HealthSummary } from '@/features/declaration';

function NamedContact({ label, contact }: { label: string; contact: string | undefined }) {
  if (!contact) return null;
  return (
    <>
      <AppText variant="label">{label}</AppText>
      <ContactButton contact={contact} />
    </>
  );
}

export function RescueNotes({ bookingId }: { bookingId: string }) {
  const { result, error, isPending, run } = useOperation('readDeclarations');
  if (!result) {
    return (
      <>
        <ErrorBanner error={error} />
        <Button
          label="Show health notes and contact"
          variant="outlined"
          isLoading={isPending}
          onPress={() => run({ bookingId })}
        />
        <AppText variant="caption" isCentered>
          This read is logged under your name.
        </AppText>
      </>
    );
  }
  return (
    <Card>
      <DetailRow label="Emergency contact" value={result.emergencyContact?.name ?? 'None given'} />
      {result.emergencyContact && <ContactButton contact={result.emergencyContact.phone} />}
      {listLatestRevisions(result.declarations).map((declaration) => (
        <Column key={declaration.id} gap="sm">
          <DashedRule />
          <AppText variant="strong">{declaration.passengerName}</AppText>
          <HealthSummary questions={getQuestions(result.forms, declaration)} declaration={declaration} />
          <AppText variant="caption">{describeRevision(declaration)}</AppText>
          <NamedContact
            label="Their own contact"
            contact={result.companionContacts[declaration.passengerId]}
          />
          <NamedContact
            label={`Their emergency contact, ${declaration.emergencyContact?.name}`}
            contact={declaration.emergencyContact?.phone}
          />
          {declaration.responsibleAdult && (
            <AppText variant="caption">Responsible adult: {declaration.responsibleAdult.name}</AppText>
          )}
          <NamedContact
            label={`Their parent, ${declaration.responsibleAdult?.parent?.name}`}
            contact={declaration.responsibleAdult?.parent?.phone}
          />
        </Column>
      ))}
    </Card>
  );
}
