import { getRandomValues } from 'expo-crypto';

const VERSION_BYTE_INDEX = 6;
const VARIANT_BYTE_INDEX = 8;

function formatByte(byte: number, index: number): string {
  if (index === VERSION_BYTE_INDEX) return ((byte & 0x0f) | 0x40).toString(16);
  if (index === VARIANT_BYTE_INDEX) return ((byte & 0x3f) | 0x80).toString(16);
  return byte.toString(16).padStart(2, '0');
}

/** Returns a version 4 UUID. Browsers withhold `randomUUID` from a page on plain HTTP, as on a local network. */
export function generateUuid(): string {
  const digits = Array.from(getRandomValues(new Uint8Array(16)), formatByte).join('');
  return digits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
