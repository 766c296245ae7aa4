import { ChoiceGroup, toOptions } from '@/components/Choices';
import { Checkbox } from '@/components/Toggles';
import {
  type DraftStatement,
  findResponsibleAdult,
  RELATIONSHIP_LABELS,
  requiresParentalConsent,
} from '@/domain/declaration';
import { getIdentityKey, listAdults, type Passenger } from '@/domain/party';
import { BLANK_EMERGENCY_CONTACT, EmergencyContactFields } from '@/features/party';

interface ResponsibleAdultFieldsProps {
  minor: Passenger;
  /** The adults among these are offered. */
  passengers: readonly Passenger[];
  statement: DraftStatement;
  onChange: (changes: Partial<DraftStatement>) => void;
}

export function ResponsibleAdultFields({
  minor,
  passengers,
  statement,
  onChange,
}: ResponsibleAdultFieldsProps) {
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
          onChange({ adultIdentityKey, relationship: null, hasParentalConsent: false })
        }
      />
      {adult && (
        <ChoiceGroup
          label={`${adult.name} is their`}
          options={toOptions(RELATIONSHIP_LABELS)}
          value={statement.relationship}
          onChange={(relationship) => onChange({ relationship })}
        />
      )}
      {adult && statement.relationship && requiresParentalConsent(statement.relationship) && (
        <>
          <EmergencyContactFields
            personLabel="Parent"
            isRequired
            value={statement.parent ?? BLANK_EMERGENCY_CONTACT}
            onChange={(parent) => onChange({ parent })}
            shouldShowErrors={statement.hasParentalConsent}
          />
          <Checkbox
            label={`${adult.name} confirms that a parent or legal guardian of ${minor.name} has agreed to this trek and to the waiver.`}
            value={statement.hasParentalConsent}
            onChange={(hasParentalConsent) => onChange({ hasParentalConsent })}
          />
        </>
      )}
    </>
  );
}
