import * as ed25519 from '@noble/ed25519';
import { sha512 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';

// Hermes has no crypto.subtle, so noble's synchronous API is used with an explicit hash function.
ed25519.hashes.sha512 = sha512;

export interface TicketClaims {
  bookingId: string;
  date: string;
  slotId: string;
  count: number;
}

export type TicketCheck = { claims: TicketClaims } | { error: 'not_a_ticket' | 'bad_signature' };

const SIGNATURE_PATTERN = /^[\w-]{85}[AQgw]$/;
const PAYLOAD_PATTERN = /^([A-Z0-9]{8})\|(\d{4}-\d{2}-\d{2})\|([\w-]{1,64})\|([1-9]\d?)\|(.{0,200})$/;

function serializeClaims({ bookingId, date, slotId, count }: TicketClaims): string {
  return [bookingId, date, slotId, count].join('|');
}

/** Returns the QR payload `bookingId|date|slotId|count|signature`. */
export function encodeTicket(claims: TicketClaims, signMessage: (message: Uint8Array) => Uint8Array): string {
  const message = serializeClaims(claims);
  return `${message}|${base64urlnopad.encode(signMessage(utf8ToBytes(message)))}`;
}

export function verifyTicket(payload: string, publicKeys: readonly string[]): TicketCheck {
  const [, bookingId, date, slotId, count, signature] = PAYLOAD_PATTERN.exec(payload.trim()) ?? [];
  if (!bookingId || !date || !slotId) return { error: 'not_a_ticket' };
  if (!signature || !SIGNATURE_PATTERN.test(signature)) return { error: 'bad_signature' };

  const claims = { bookingId, date, slotId, count: Number(count) };
  const message = utf8ToBytes(serializeClaims(claims));
  const isAuthentic = publicKeys.some((publicKey) =>
    ed25519.verify(base64urlnopad.decode(signature), message, base64urlnopad.decode(publicKey)),
  );
  return isAuthentic ? { claims } : { error: 'bad_signature' };
}
