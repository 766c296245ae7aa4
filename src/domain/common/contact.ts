import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';
import { normalizeCode } from './text';

const MOBILE_TYPES = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];

function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\s\p{Cf}]/gu, '');
}

function parseValidPhone(text: string) {
  const phone = parsePhoneNumberFromString(normalizeCode(text).replace(/[()]/g, ''), {
    defaultCountry: 'IN',
    extract: false,
  });
  return phone?.isValid() ? phone : null;
}

/** Returns a mobile or landline number in E.164 form, or null. */
export function parsePhone(text: string): string | null {
  return parseValidPhone(text)?.number ?? null;
}

export function isEmail(contact: string): boolean {
  return contact.includes('@');
}

/** Returns a lowercase e-mail address or an E.164 mobile number, or null. */
export function parseContact(text: string): string | null {
  if (isEmail(text)) {
    // An address copied from a mail app comes with a name, or as a link.
    const address = (/<([^<>]+)>\s*$/.exec(text)?.[1] ?? text).replace(/^\s*mailto:/i, '');
    return z.email().max(254).safeParse(removeInvisibleCharacters(address).toLowerCase()).data ?? null;
  }
  const phone = parseValidPhone(text);
  return phone && MOBILE_TYPES.includes(phone.getType() ?? '') ? phone.number : null;
}

export function formatContact(contact: string): string {
  return isEmail(contact) ? contact : (parsePhoneNumberFromString(contact)?.formatInternational() ?? contact);
}
