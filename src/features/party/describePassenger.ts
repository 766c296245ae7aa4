import { formatContact } from '@/domain/common/contact';
import type { EmergencyContact } from '@/domain/common/contactFields';
import { formatIdSummary, getCountryName, type PartyProblem, type Passenger } from '@/domain/party';

/** Empty for another passenger in a companion's copy, which has only their name. */
export function describePassenger({ age, nationality, idType, idNumber }: Passenger): string {
  if (!idNumber) return '';
  return `${age} · ${getCountryName(nationality)} · ${formatIdSummary(idType, idNumber)}`;
}

export function describePartyProblem({ code, passenger }: PartyProblem): string {
  return {
    count_mismatch: 'The number of passengers must match the places held',
    adult_missing: 'Anyone under 18 needs an adult in the same booking',
    duplicate_passenger: `${passenger?.name} has the same ID as another passenger`,
    id_type_not_allowed: `A voter ID is for Indian citizens. Choose another ID for ${passenger?.name}`,
    id_document_missing: `Upload an ID for ${passenger?.name}`,
  }[code];
}

export function describeEmergencyContact(contact: EmergencyContact | null): string {
  return contact ? `${contact.name}, ${formatContact(contact.phone)}` : 'None given';
}
