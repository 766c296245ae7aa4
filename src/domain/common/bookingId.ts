import { normalizeCode } from './text';

// Omits both members of each confusable group: 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V. Keeps 6, omits G.
const ALPHABET = '34679ACDEFHJKMNPRTWXY';
const ID_LENGTH = 8;
// Wider than the alphabet, so that a mistyped character is reported as an unknown booking.
const ID_PATTERN = new RegExp(`^[A-Z0-9]{${ID_LENGTH}}$`);

/** Returns one character for each byte. */
export function encodeReadableCode(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

export function encodeBookingId(bytes: Uint8Array): string {
  return encodeReadableCode(bytes.subarray(0, ID_LENGTH));
}

export function parseBookingId(text: string): string | null {
  const bookingId = normalizeCode(text);
  return ID_PATTERN.test(bookingId) ? bookingId : null;
}

export function formatBookingId(bookingId: string): string {
  return `${bookingId.slice(0, 4)}-${bookingId.slice(4)}`;
}
