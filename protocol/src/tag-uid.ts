const SINGLE_SIZE_DIGIT_COUNT = 8;
const DOUBLE_SIZE_DIGIT_COUNT = 14;
/** ISO/IEC 14443-3 reserves this first byte of a 4-byte UID for one that is generated at each activation. */
const RANDOM_UID_PREFIX = '08';

/** Returns `text` as upper-case hex without `:`, `-` or space separators, or null when it is not hex. */
export function parseTagUid(text: string): string | null {
  const digits = text.replace(/[\s:-]/g, '');
  return /^[0-9a-fA-F]+$/.test(digits) ? digits.toUpperCase() : null;
}

/** Returns why a parsed `uid` cannot be enrolled, or null when it can. */
export function getTagUidError(uid: string | null): 'tag_uid_random' | 'tag_uid_unsupported' | null {
  if (uid?.length === DOUBLE_SIZE_DIGIT_COUNT) return null;
  if (uid?.length !== SINGLE_SIZE_DIGIT_COUNT) return 'tag_uid_unsupported';
  return uid.startsWith(RANDOM_UID_PREFIX) ? 'tag_uid_random' : null;
}

/** Keeps the last two bytes of a `uid` of 7 bytes or more, the last byte of one of 4 to 6, and none of a shorter one. */
export function maskTagUid(uid: string): string {
  const visibleByteCount = [SINGLE_SIZE_DIGIT_COUNT, DOUBLE_SIZE_DIGIT_COUNT].filter(
    (size) => uid.length >= size,
  ).length;
  return uid.slice(uid.length - 2 * visibleByteCount).padStart(uid.length, '•');
}
