import { ChoiceGroup, toOptions } from '@/components/Choices';
import { Checkbox } from '@/components/Toggles';
import { updateStatement, useDraftStore } from '@/core/booking';
import {
  type DraftStatement,
  findResponsibleAdult,
  RELATIONSHIP_LABELS,
  requiresParentalConsent,
} from '@/domain/declaration';
import { getIdentityKey, listAdults, type Passenger } from '@/domain/party';

export function ResponsibleAdultFields({
  minor,
  statement,
}: {
  minor: Passenger;
  statement: DraftStatement;
}) {
  const passengers = useDraftStore((state) => state.passengers);
  const adult = findResponsibleAdult(statement, passengers);
  const options = listAdults(passengers).map((candidate) => ({
    value: getIdentityKey(candidate),
    label: candidate.name,
  }));
  if (options.length === 0) return null;
  return (
    <>
      <ChoiceGroup
        label={`Who is responsible for ${minor.name}?`}
        options={options}
        value={statement.adultIdentityKey}
        onChange={(adultIdentityKey) =>
          updateStatement(minor, { adultIdentityKey, relationship: null, hasParentalConsent: false })
        }
      />
      {adult && (
        <ChoiceGroup
          label={`${adult.name} is their`}
          options={toOptions(RELATIONSHIP_LABELS)}
          value={statement.relationship}
          onChange={(relationship) => updateStatement(minor, { relationship })}
        />
      )}
      {adult && statement.relationship && requiresParentalConsent(statement.relationship) && (
        <Checkbox
          label={`${adult.name} confirms that a parent or legal guardian of ${minor.name} has agreed to this trek and to the waiver.`}
          value={statement.hasParentalConsent}
          onChange={(hasParentalConsent) => updateStatement(minor, { hasParentalConsent })}
        />
      )}
    </>
  );
}
