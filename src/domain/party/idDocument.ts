import { normalizeCode } from '@/domain/common/text';
import type { Passenger } from './passengerSchema';

export const MAX_ID_FILE_BYTES = 5 * 1024 * 1024;
export function getIdFileUrl(documentId: string): string {
  return `/idFiles/${documentId}`;
}

/** The details of a passenger at the time when a file was uploaded. A blank field was not yet typed. */
export type IdFileOwner = Pick<Passenger, 'name' | 'idType' | 'idNumber'>;

/** A file stops applying when its type or number changes, or the name has no word in common with the earlier one. */
export function isIdFileApplicable(owner: IdFileOwner, passenger: IdFileOwner): boolean {
  const listWords = (name: string) =>
    name
      .toLowerCase()
      .split(/[\s.]+/)
      .filter((word) => word.length > 1);
  const ownerWords = listWords(owner.name);
  return (
    owner.idType === passenger.idType &&
    (!owner.idNumber || normalizeCode(owner.idNumber) === normalizeCode(passenger.idNumber)) &&
    (ownerWords.length === 0 || listWords(passenger.name).some((word) => ownerWords.includes(word)))
  );
}
