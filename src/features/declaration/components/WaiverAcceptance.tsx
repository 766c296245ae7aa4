import { Banner } from '@/components/Banner';
import { ChoiceGroup } from '@/components/Choices';
import { Checkbox } from '@/components/Toggles';
import { updateDeclarations, useDraftStore } from '@/core/booking';
import { formatList } from '@/domain/common/text';
import { type DeclarationForm, findSigner, getAcceptanceKey } from '@/domain/declaration';
import { listAdults } from '@/domain/party';
import { OutdatedAcceptanceBanner } from './OutdatedAcceptanceBanner';

export function WaiverAcceptance({ form }: { form: DeclarationForm }) {
  const { passengers, declarations } = useDraftStore();
  const adults = listAdults(passengers);
  const signer = findSigner(declarations, passengers);
  if (!signer)
    return <Banner tone="warning" message="Only an adult on this booking can accept the waiver." />;

  const acceptanceKey = getAcceptanceKey(form, passengers, declarations);
  const isAccepted = declarations.acceptanceKey === acceptanceKey;
  const otherNames = passengers.filter(({ id }) => id !== signer.id).map(({ name }) => name);
  return (
    <>
      {adults.length > 1 && (
        <ChoiceGroup
          label="Who is accepting?"
          options={adults.map(({ id, name }) => ({ value: id, label: name }))}
          value={signer.id}
          onChange={(signerId) => updateDeclarations({ signerId, acceptanceKey: null })}
        />
      )}
      {!isAccepted && <OutdatedAcceptanceBanner />}
      <Checkbox
        label={`I, ${signer.name}, have read the waiver and accept it for ${formatList(['myself', ...otherNames])}.`}
        value={isAccepted}
        onChange={(isChecked) => updateDeclarations({ acceptanceKey: isChecked ? acceptanceKey : null })}
      />
    </>
  );
}
