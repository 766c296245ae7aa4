/** True for printable ASCII without the characters that GSM 03.38 lacks or counts twice. */
export function isGsmText(text: string): boolean {
  return /^[\n -Z_a-z]*$/.test(text);
}

/** A gateway on its defaults cuts a longer text without saying so. */
export function fitsOneSegment(text: string): boolean {
  return text.length <= (isGsmText(text) ? 160 : 70);
}
