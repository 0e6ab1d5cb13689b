import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  CLAIM_SECRET_LENGTH,
  CODE_ALPHABET,
  formatLinkCode,
  formatQrPayload,
  parseLinkCode,
  parseQrPayload,
  SERIAL_LENGTH,
} from './codes';

const generateCode = (length) =>
  fc.string({ unit: fc.constantFrom(...CODE_ALPHABET), minLength: length, maxLength: length });
const credentialsArbitrary = fc.record({
  serial: generateCode(SERIAL_LENGTH),
  claimSecret: generateCode(CLAIM_SECRET_LENGTH),
});

test('a claim secret has at least 100 random bits', () => {
  expect(CLAIM_SECRET_LENGTH * Math.log2(new Set(CODE_ALPHABET).size)).toBeGreaterThanOrEqual(100);
});

test('a link code parses in any case, with any separator and with look-alike letters', () => {
  const separatorArbitrary = fc.constantFrom('', ' ', '-', ' - ', '\u2013', '\u00a0', '\n');
  fc.assert(
    fc.property(
      credentialsArbitrary,
      separatorArbitrary,
      fc.constantFrom('1', 'I', 'l'),
      (credentials, separator, one) => {
        const typedCode = formatLinkCode(credentials)
          .toLowerCase()
          .replaceAll('-', separator)
          .replaceAll('0', 'o')
          .replaceAll('1', one);
        expect(parseLinkCode(` ${typedCode} `)).toEqual(credentials);
      },
    ),
    { seed: 1 },
  );
});

test('a QR payload round-trips, also when pasted as a link code', () => {
  fc.assert(
    fc.property(credentialsArbitrary, (credentials) => {
      expect(parseQrPayload(formatQrPayload(credentials))).toEqual(credentials);
      expect(parseLinkCode(`${formatQrPayload(credentials).toLowerCase()}\n`)).toEqual(credentials);
    }),
    { seed: 2 },
  );
});

test.each([
  '',
  'https://example.com/menu',
  'WIFI:S:home;;',
  'DOORUNIT:ABC',
  'DOORUNIT::X',
  'DOORUNIT:A:B:C',
  'DOORUNIT:A:<b>',
  'DOORUNIT:-:-',
])('parseQrPayload returns null for %j', (text) => expect(parseQrPayload(text)).toBeNull());

test('a malformed QR payload parses to null or to canonical codes', () => {
  const partArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.string());
  fc.assert(
    fc.property(partArbitrary, partArbitrary, (serial, claimSecret) => {
      const credentials = parseQrPayload(`DOORUNIT:${serial}:${claimSecret}`);
      expect(credentials ? formatQrPayload(credentials) : 'null').toMatch(/^(null|DOORUNIT:[0-9A-Z]+:[0-9A-Z]+)$/);
    }),
    { seed: 3, numRuns: 2_000 },
  );
});
