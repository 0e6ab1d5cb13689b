import { z } from 'zod';

/** Crockford's Base32: 5 bits per character, without the easily confused I, L, O and U. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const SERIAL_LENGTH = 8;
export const CLAIM_SECRET_LENGTH = 24;
export const LINK_CODE_LENGTH = SERIAL_LENGTH + CLAIM_SECRET_LENGTH;
export const RESET_CODE_LENGTH = 12;

const QR_PAYLOAD_PATTERN = /^DOORUNIT:([^:]{1,100}):([^:]{1,100})$/i;
const canonicalCodeSchema = z.string().regex(/^[0-9A-Z]+$/);
const claimCredentialsSchema = z.object({ serial: canonicalCodeSchema, claimSecret: canonicalCodeSchema });

export type ClaimCredentials = z.infer<typeof claimCredentialsSchema>;

/** Returns the canonical form of a typed code: upper case, no spaces or dashes, O read as 0, I and L as 1. */
export function normalizeCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\s\u2010-\u2015\u2212-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Splits a canonical code into hyphenated groups of four characters. */
export function formatCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$&-');
}

export function formatQrPayload({ serial, claimSecret }: ClaimCredentials): string {
  return `DOORUNIT:${serial}:${claimSecret}`;
}

/** Returns null when `text` is not a unit's QR payload. */
export function parseQrPayload(text: string): ClaimCredentials | null {
  const [serial, claimSecret] = QR_PAYLOAD_PATTERN.exec(text.trim())?.slice(1).map(normalizeCode) ?? [];
  return claimCredentialsSchema.safeParse({ serial, claimSecret }).data ?? null;
}

/** Returns the link code: the typeable form of the QR payload, printed under the QR code. */
export function formatLinkCode({ serial, claimSecret }: ClaimCredentials): string {
  return formatCode(serial + claimSecret);
}

/** Parses a typed link code or a pasted QR payload. Returns null when `text` is neither. */
export function parseLinkCode(text: string): ClaimCredentials | null {
  const code = normalizeCode(text);
  if (code.length !== LINK_CODE_LENGTH || !canonicalCodeSchema.safeParse(code).success) return parseQrPayload(text);
  return { serial: code.slice(0, SERIAL_LENGTH), claimSecret: code.slice(SERIAL_LENGTH) };
}
