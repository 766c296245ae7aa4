import { ChoiceGroup } from '@/components/Choices';
import { formatPeople } from '@/domain/common/text';
import { MAX_PARTY_SIZE } from '@/domain/party';

const COLLAPSED_MAX_SIZE = 6;

export function PartySizeField({ value, onChange }: { value: number; onChange: (count: number) => void }) {
  // Ten chips need two rows, so the larger sizes appear only once they are asked for.
  const isExpanded = value > COLLAPSED_MAX_SIZE;
  const options = Array.from({ length: isExpanded ? MAX_PARTY_SIZE : COLLAPSED_MAX_SIZE }, (_, index) => ({
    value: index + 1,
    label: String(index + 1),
    accessibleLabel: formatPeople(index + 1),
  }));
  if (!isExpanded)
    options.push({ value: COLLAPSED_MAX_SIZE + 1, label: '7+', accessibleLabel: '7 or more people' });
  return <ChoiceGroup label="How many people?" isDense options={options} value={value} onChange={onChange} />;
}
