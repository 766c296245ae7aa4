import isIdentityCard from 'validator/lib/isIdentityCard';
import { normalizeCode } from '@/domain/common/text';

export const ID_TYPES = ['aadhaar', 'passport', 'voter', 'license'] as const;
export type IdType = (typeof ID_TYPES)[number];

export const ID_TYPE_LABELS: Record<IdType, string> = {
  aadhaar: 'Aadhaar',
  passport: 'Passport',
  voter: 'Voter ID',
  license: 'Driving licence',
};

const AADHAAR_MASK = 'XXXXXXXX';

// Voter ID and licence formats vary by state and year, so only their length and alphabet are checked.
const ID_FORMATS: Record<IdType, { pattern: RegExp; message: string }> = {
  aadhaar: { pattern: /^(\d{8}|X{8})\d{4}$/, message: 'An Aadhaar number has 12 digits' },
  passport: { pattern: /^[A-Z0-9]{6,9}$/, message: 'A passport number has 6 to 9 letters and digits' },
  voter: { pattern: /^(?=.*\d)[A-Z0-9]{8,16}$/, message: 'A voter ID has 8 to 16 letters and digits' },
  license: {
    pattern: /^(?=.*\d)[A-Z0-9]{6,20}$/,
    message: 'A licence number has 6 to 20 letters and digits',
  },
};

/** Returns the validation message for a malformed, normalized `idNumber`, or null. */
export function findIdNumberError(idType: IdType, idNumber: string): string | null {
  // Under another ID type, an Aadhaar number would be stored in full.
  if (idType !== 'aadhaar' && isIdentityCard(idNumber, 'IN'))
    return 'This looks like an Aadhaar number. Choose Aadhaar as the ID type.';
  const { pattern, message } = ID_FORMATS[idType];
  return pattern.test(idNumber) ? null : message;
}

export function isMaskedAadhaar(idNumber: string): boolean {
  return idNumber.startsWith(AADHAAR_MASK);
}

/** Returns the form of `idNumber` that may be stored or sent. An Aadhaar keeps four digits. */
export function maskIdNumber(idType: IdType, idNumber: string): string {
  return idType === 'aadhaar' ? AADHAAR_MASK + idNumber.slice(-4) : idNumber;
}

export function hasAadhaarChecksumError(text: string): boolean {
  const digits = normalizeCode(text);
  return /^\d{12}$/.test(digits) && !isIdentityCard(digits, 'IN');
}

export function formatIdSummary(idType: IdType, idNumber: string): string {
  return `${ID_TYPE_LABELS[idType]} ending ${idNumber.slice(-4)}`;
}
