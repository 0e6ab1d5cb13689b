/** Words that people type before an apartment number, and that do not distinguish one from another. */
const DESIGNATORS = new Set(['APARTMENT', 'APT', 'APPT', 'FLAT', 'NO', 'NR', 'NUMBER', 'ROOM', 'SUITE', 'UNIT']);
const TOKEN_PATTERN = /\d+|[^\d\s\p{P}]+/gu;
/** The digit count of a number's length prefix in a sort key; an apartment number has at most 200 characters. */
const LENGTH_PREFIX_WIDTH = 3;

/** Splits `text` into runs of digits and runs of other characters, without case, accents, spaces or punctuation. */
export function tokenizeText(text: string): string[] {
  // Upper case, because the lower case of a Greek sigma depends on its position in the word.
  return text.normalize('NFKD').toUpperCase().replace(/\p{M}/gu, '').match(TOKEN_PATTERN) ?? [];
}

export function isDesignator(token: string): boolean {
  return DESIGNATORS.has(token);
}

/** Prefixes a number with its length, so that string order is numeric order. */
function encodeToken(token: string): string {
  if (!/^\d/.test(token)) return token;
  const digits = token.replace(/^0+/, '');
  return ` ${String(digits.length).padStart(LENGTH_PREFIX_WIDTH, '0')}${digits}`;
}

/** Returns a key that is equal for "12B", "12 b" and "Apt. 012-B", and that sorts naturally: 2, 10, 12B. */
export function getApartmentKey(apartmentNumber: string): string {
  const tokens = tokenizeText(apartmentNumber).filter((token) => !isDesignator(token));
  return tokens.map(encodeToken).join('') || apartmentNumber.toUpperCase();
}

/** "Apartment 12B", or the text as typed when it has a designator of its own, as "Flat 3" does. */
export function formatApartment(apartmentNumber: string): string {
  return tokenizeText(apartmentNumber).some(isDesignator) ? apartmentNumber : `Apartment ${apartmentNumber}`;
}
