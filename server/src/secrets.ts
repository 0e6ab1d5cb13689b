import { hash, randomBytes, randomInt } from 'node:crypto';
import { CODE_ALPHABET } from '@foyerkey/protocol';

/** Returns 256 random bits, for a secret that nobody types. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function generateCode(length: number, alphabet: string = CODE_ALPHABET): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

/** Generated secrets are too long to enumerate, so a fast hash protects them. Passwords use PasswordHasher. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}
