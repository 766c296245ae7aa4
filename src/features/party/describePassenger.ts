import { formatIdSummary, getCountryName, type PartyProblem, type Passenger } from '@/domain/party';

export function describePassenger({ age, nationality, idType, idNumber }: Passenger): string {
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
