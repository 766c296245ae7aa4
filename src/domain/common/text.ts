/** Collapses whitespace and control characters. Keeps the zero-width joiners that Indic scripts need. */
export function normalizeLine(text: string): string {
  return text.replace(/[\s\p{Cc}\p{Cs}\u200B\u202A-\u202E]+/gu, ' ').trim();
}

export function normalizeParagraphs(text: string): string {
  return text
    .split(/\r\n|\r|\n/)
    .map(normalizeLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Converts full-width digits, and those of India's scripts and Urdu, to ASCII. */
export function normalizeDigits(text: string): string {
  // Each Indic block has 128 code points, and its digits start at offset 0x66.
  const toValue = (codePoint: number) => (codePoint >= 0x900 ? (codePoint % 0x80) - 0x66 : codePoint % 0x10);
  return text
    .normalize('NFKC')
    .replace(/(?=\p{Nd})[\u0660-\u06F9\u0900-\u0DFF]/gu, (digit) => String(toValue(digit.charCodeAt(0))));
}

/** Uppercases a typed identifier and removes separators and invisible characters. */
export function normalizeCode(text: string): string {
  return normalizeDigits(text)
    .replace(/[\s\p{Pd}\p{Cf}./#]/gu, '')
    .toUpperCase();
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatPeople(count: number): string {
  return formatCount(count, 'person', 'people');
}

export function formatList(items: readonly string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

export function splitLines(text: string): string[] {
  return text.split('\n').filter(Boolean);
}

/** Returns one item per line, without the bullet or number that the author typed before it. */
export function splitListItems(text: string): string[] {
  return splitLines(text).map((line) => line.replace(/^(?:• ?|(?:[-–*]|\d{1,2}[.)]) )/, ''));
}

/** Uses Indian digit grouping. Intl is avoided because loading its locale data delays the first screen. */
export function formatNumber(value: number, fractionDigits = 0): string {
  return value.toFixed(fractionDigits).replace(/\d(?=(\d{2})*\d{3}(\.|$))/g, '$&,');
}
