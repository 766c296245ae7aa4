import { normalizeDigits } from './text';

// Malayalam writes these final consonants either as one character, or as a consonant with a virama.
const CHILLU_LETTERS = 'ൺൻർൽൾൿ';
const CHILLU_CONSONANTS = 'ണനരലളക';

// The Unicode blocks of the Indian scripts share one layout, with the consonants from offset 0x15.
const FIRST_CONSONANT_OFFSET = 0x15;
const CONSONANT_SOUNDS = 'kkkknssssnttttnttttnnppppmyrrllsvsssh';
const ANUSVARA_OFFSET = 0x02;
const LATIN_SOUNDS: Record<string, string> = {
  b: 'p',
  f: 'p',
  d: 't',
  c: 'k',
  g: 'k',
  q: 'k',
  j: 's',
  z: 's',
  w: 'v',
  x: 'ks',
};

/** Lowercases `text`, and removes the differences of accents, joiners, digits and punctuation. */
export function toSearchText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[ൺ-ൿ]/g, (letter) => `${CHILLU_CONSONANTS[CHILLU_LETTERS.indexOf(letter)]}\u0D4D`)
    .replace(/[\u0300-\u036f]|[\p{Cf}'’]/gu, '')
    .replace(/[^\p{L}\p{M}\d]+/gu, ' ')
    .trim();
}

export function hasIndianScript(text: string): boolean {
  return /[\u0900-\u0d7f]/.test(text);
}

/** Reduces the result of `toSearchText` to its consonant sounds, so that a name is equal in Latin and Indian scripts. */
export function toSoundKey(searchText: string): string {
  return searchText
    .replace(/ch/g, 's')
    .replace(/[a-z]/g, (letter) => LATIN_SOUNDS[letter] ?? letter)
    .replace(/[\u0900-\u0d7f]/g, (letter) => {
      const offset = letter.charCodeAt(0) % 0x80;
      if (offset === ANUSVARA_OFFSET) return letter === '\u0D02' ? 'm' : 'n';
      return CONSONANT_SOUNDS[offset - FIRST_CONSONANT_OFFSET] ?? '';
    })
    .replace(/[aeiouyh]/g, '')
    .replace(/(\D)\1+/g, '$1');
}

/** Returns a typed phone number, plate or booking ID without its separators, and a number without its prefix. */
export function toSearchCode(text: string): string {
  return toSearchText(text.replace(/^\W*\+91/, ''))
    .replaceAll(' ', '')
    .replace(/^(?:0|91|0091)(?=\d{10}$)|^0(?=\d{4,})/, '');
}
