import { expect, test } from 'vitest';
import { readConfig } from './config';

const DATABASE_URL = 'postgres://127.0.0.1/foyerkey';

test('defaults to loopback, no trusted proxy, no gateway and no other origin', () => {
  expect(readConfig({ DATABASE_URL, PUSH_GATEWAY_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxyCount: 0,
    pushGatewayUrl: undefined,
    allowedOrigins: [],
  });
});

test('accepts settings with spaces, upper case and trailing slashes', () => {
  const config = readConfig({
    DATABASE_URL,
    PORT: ' 8080 ',
    LOG_LEVEL: 'WARN',
    HOST: '::',
    ALLOWED_ORIGINS: 'https://A.example.com/, http://localhost:8081',
  });
  expect(config).toMatchObject({
    port: 8080,
    logLevel: 'warn',
    host: '::',
    allowedOrigins: ['https://a.example.com', 'http://localhost:8081'],
  });
});

test.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'mysql://user:secret@127.0.0.1/foyerkey'],
  ['PORT', '65536'],
  ['PORT', '80a'],
  ['HOST', 'http://secret'],
  ['TRUSTED_PROXY_COUNT', '-1'],
  ['PUSH_GATEWAY_URL', 'secret:8088'],
  ['ALLOWED_ORIGINS', '*'],
  ['LOG_LEVEL', 'loud'],
])('rejects %s=%j in one line that names the setting and omits its value', (name, value) => {
  expect(() => readConfig({ DATABASE_URL, [name]: value })).toThrow(new RegExp(`^${name} is (?!.*secret).*$`));
});
