import { ApiClient } from '@foyerkey/dev/api-client';
import { getOutcome, test } from '@foyerkey/dev/testing/server-fixtures';
import { DAY_MS, routes } from '@foyerkey/protocol';
import { expect } from 'vitest';
import { PasswordHasher } from './password-hasher';
import { issueResetCode } from './reset-codes';

const logIn = (serverUrl, { email, password }, headers) =>
  new ApiClient(serverUrl).sendRequest(routes.logIn, { body: { email, password }, headers });
const getSessionOutcome = ({ api }) => getOutcome(api.sendRequest(routes.getMe));

test('registers and signs in whatever the case and outer spaces of the e-mail address, storing only hashes', async ({
  environment,
}) => {
  const api = new ApiClient(environment.serverUrl);
  const body = { displayName: ' Resident ', email: ' New@Example.com ', password: 'correct horse' };
  const { user, sessionToken } = await api.callRoute(routes.registerUser, { body });
  expect(user).toEqual({
    id: user.id,
    createdAt: user.createdAt,
    displayName: 'Resident',
    email: 'new@example.com',
    alertsEnabled: true,
    pushToken: null,
  });
  expect(await getOutcome(api.sendRequest(routes.registerUser, { body: { ...body, email: 'NEW@example.com' } }))).toBe(
    '409 email_already_registered',
  );
  expect(await getOutcome(logIn(environment.serverUrl, { ...body, email: 'nEw@example.COM' }))).toBe('200');

  const rows = await environment.query('select * from users join sessions on user_id = users.id where user_id = $1', [
    user.id,
  ]);
  expect(rows[0].password_hash).toMatch(/^\$2b\$12\$/);
  expect(JSON.stringify(rows)).not.toContain(sessionToken);
});

test('the 128th character of a password counts, and its Unicode normalization form does not', async ({
  environment,
}) => {
  const body = { displayName: 'Long', email: 'long@example.com', password: `é${'x'.repeat(125)}a` };
  await new ApiClient(environment.serverUrl).callRoute(routes.registerUser, {
    body: { ...body, password: body.password.normalize('NFD') },
  });
  expect(await getOutcome(logIn(environment.serverUrl, body))).toBe('200');
  expect(await getOutcome(logIn(environment.serverUrl, { ...body, password: body.password.replace(/a$/, 'b') }))).toBe(
    '401 invalid_credentials',
  );
});

test('a wrong password and an unknown account get the same answer', async ({ environment }) => {
  const wrongPassword = await logIn(environment.serverUrl, { ...(await environment.createUser()), password: 'wrong' });
  const unknownAccount = await logIn(environment.serverUrl, { email: 'nobody@example.com', password: 'wrong' });
  expect([unknownAccount.status, unknownAccount.body]).toEqual([401, wrongPassword.body]);
});

test('a session expires after 90 days unused, and use extends it', async ({ environment }) => {
  const [activeUser, idleUser] = [await environment.createUser(), await environment.createUser()];
  environment.clock.advanceTime(89 * DAY_MS);
  expect(await getSessionOutcome(activeUser)).toBe('200');
  await expect
    .poll(() => environment.query("select from sessions where last_used_at > now() + interval '88 days'"))
    .toHaveLength(1);
  environment.clock.advanceTime(2 * DAY_MS);
  expect([await getSessionOutcome(activeUser), await getSessionOutcome(idleUser)]).toEqual([
    '200',
    '401 unauthenticated',
  ]);
});

test('changing the password needs the current one, and signs out every other phone', async ({ environment }) => {
  const user = await environment.createUser();
  const otherPhone = await environment.createSession(user);
  const changePassword = (currentPassword) =>
    getOutcome(user.api.sendRequest(routes.changePassword, { body: { currentPassword, password: 'new password' } }));
  expect(await changePassword('wrong')).toBe('403 invalid_password');
  expect(await getSessionOutcome(otherPhone)).toBe('200');
  expect(await changePassword(user.password)).toBe('204');
  expect([await getSessionOutcome(user), await getSessionOutcome(otherPhone)]).toEqual(['200', '401 unauthenticated']);
  expect(await getOutcome(logIn(environment.serverUrl, user))).toBe('401 invalid_credentials');
});

test('a reset code works once, for its own user, within 30 minutes, and signs out all phones', async ({
  environment,
}) => {
  const [user, otherUser] = [await environment.createUser(), await environment.createUser()];
  const resetPassword = ({ email }, resetCode) =>
    getOutcome(
      new ApiClient(environment.serverUrl).sendRequest(routes.resetPassword, {
        body: { email, resetCode, password: 'new password' },
      }),
    );
  const expiredCode = (await issueResetCode(environment, user.id)).resetCode;
  environment.clock.advanceTime(30 * 60_000 + 1);
  expect(await resetPassword(user, expiredCode)).toBe('400 invalid_reset_code');

  const typedCode = (await issueResetCode(environment, user.id)).resetCode.toLowerCase().replaceAll('-', ' ');
  expect(await resetPassword(otherUser, typedCode)).toBe('400 invalid_reset_code');
  expect((await Promise.all([resetPassword(user, typedCode), resetPassword(user, typedCode)])).sort()).toEqual([
    '204',
    '400 invalid_reset_code',
  ]);
  expect(await getSessionOutcome(user)).toBe('401 unauthenticated');
  expect(await getOutcome(logIn(environment.serverUrl, { ...user, password: 'new password' }))).toBe('200');
});

test('10 wrong passwords block that account at that address alone, and forwarded addresses count only behind a trusted proxy', async ({
  environment,
}) => {
  const user = await environment.createUser();
  const guesses = Array.from({ length: 12 }, (_, index) =>
    getOutcome(logIn(environment.serverUrl, { ...user, password: 'wrong' }, { 'x-forwarded-for': `192.0.2.${index}` })),
  );
  expect((await Promise.all(guesses)).filter((outcome) => outcome === '429 rate_limited')).toHaveLength(2);
  const blocked = await logIn(environment.serverUrl, user);
  expect(Number(blocked.headers.get('retry-after'))).toBeGreaterThan(500);
  expect(await getOutcome(logIn(environment.serverUrl, await environment.createUser()))).toBe('200');

  const { url } = await environment.startServer({ env: { TRUSTED_PROXY_COUNT: '1' } });
  expect(await getOutcome(logIn(url, user, { 'x-forwarded-for': '192.0.2.99, 127.0.0.1:50123' }))).toBe(
    '429 rate_limited',
  );
  expect(await getOutcome(logIn(url, user, { 'x-forwarded-for': '127.0.0.1, 192.0.2.99' }))).toBe('200');
});

test('one address gets 1,000 credential requests in 10 minutes, and an IPv6 /64 is one address', async ({
  environment,
}) => {
  const { url } = await environment.startServer({ env: { TRUSTED_PROXY_COUNT: '1' } });
  const sendAttempt = (index) =>
    new ApiClient(url).sendRequest(routes.resetPassword, {
      body: { email: `flat${index}@example.com`, resetCode: 'X', password: 'new password' },
      headers: { 'x-forwarded-for': `2001:db8::${index}` },
    });
  // 10 attempts for one account count. Later ones are refused for their account, and use none of the address's allowance.
  for (let count = 0; count < 30; count++) await sendAttempt(0);
  for (let start = 0; start < 990; start += 9)
    await Promise.all(Array.from({ length: 9 }, (_, offset) => sendAttempt(start + offset)));
  const user = await environment.createUser();
  expect(await getOutcome(logIn(url, user, { 'x-forwarded-for': '2001:db8::a' }))).toBe('200');
  expect(await getOutcome(logIn(url, user, { 'x-forwarded-for': '[2001:db8::b]:50123' }))).toBe('429 rate_limited');
  expect(await getOutcome(logIn(url, user, { 'x-forwarded-for': '2001:db8:0:1::b' }))).toBe('200');
});

test("the hashing queue is bounded, and one address neither fills it nor delays another's turn", async () => {
  const hasher = new PasswordHasher({ threadCount: 1, capacity: 8 });
  const finishedAddresses = [];
  const hashFor = (address) => hasher.hashPassword(address, 'password').then(() => finishedAddresses.push(address));
  const results = await Promise.allSettled([...'AAAAAB'].map(hashFor));
  expect(results[4].reason).toMatchObject({ code: 'service_unavailable' });
  await hashFor('A');
  expect(finishedAddresses.join('')).toBe('ABAAAA');
  await hasher.stop();
});
