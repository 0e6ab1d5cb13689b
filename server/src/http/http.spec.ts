import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from '@foyerkey/dev/testing/server-fixtures';
import { errorResponseSchema, routes } from '@foyerkey/protocol';
import fc from 'fast-check';
import { expect, onTestFinished } from 'vitest';

test('responses have security headers, a logged request id and no cross-origin access', async ({ environment }) => {
  const { headers } = await fetch(`${environment.serverUrl}/health?token=secret`, {
    headers: { origin: 'https://other.example.com' },
  });
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
  });
  expect(headers.has('access-control-allow-origin')).toBe(false);
  await expect
    .poll(() => environment.logLines.map((line) => JSON.parse(line)))
    .toContainEqual(expect.objectContaining({ requestId: headers.get('x-request-id'), path: '/health', status: 200 }));
});

test('ALLOWED_ORIGINS admits only the listed origins', async ({ environment }) => {
  const { url } = await environment.startServer({ env: { ALLOWED_ORIGINS: 'https://app.example.com' } });
  const getAllowedOrigin = async (origin) =>
    (await fetch(`${url}/me`, { headers: { origin } })).headers.get('access-control-allow-origin');
  expect(await Promise.all(['https://app.example.com', 'https://other.example.com'].map(getAllowedOrigin))).toEqual([
    'https://app.example.com',
    null,
  ]);
});

test('takes a body of 16 KiB, and refuses a larger one before it ends', async ({ environment }) => {
  const { sessionToken } = await environment.createUser();
  const sendBody = async (body) =>
    (
      await fetch(`${environment.serverUrl}/me`, {
        method: 'PATCH',
        headers: { authorization: `Bearer ${sessionToken}` },
        body,
        duplex: 'half',
      })
    ).status;
  const unfinishedStream = new ReadableStream({ start: (controller) => controller.enqueue(Buffer.alloc(20_000, ' ')) });
  const statuses = [];
  for (const body of ['{}'.padEnd(16_384), '{}'.padEnd(16_385), unfinishedStream, '{"displayName":', undefined])
    statuses.push(await sendBody(body));
  expect(statuses).toEqual([200, 413, 413, 400, 400]);
});

test('a validation error names the field and its limit', async ({ environment }) => {
  const { body } = await (await environment.createUser()).api.sendRequest(routes.updateMe, {
    body: { displayName: 'x'.repeat(101) },
  });
  expect(body.error).toEqual({ code: 'validation_failed', message: expect.stringMatching(/^displayName: .*100/) });
});

test('serves the web app to navigations, and JSON 404 to other unknown paths', async ({ environment }) => {
  const directory = await mkdtemp(join(tmpdir(), 'foyerkey-web-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await mkdir(join(directory, 'public/assets'), { recursive: true });
  for (const path of ['public/index.html', 'public/assets/app.js', 'private.txt'])
    await writeFile(join(directory, path), path);
  const { url } = await environment.startServer({ env: { WEB_APP_DIRECTORY: join(directory, 'public') } });
  const readPath = async (path, accept = '*/*') => {
    const response = await fetch(url + path, { headers: { accept } });
    return [response.status, response.headers.get('cache-control'), await response.text()];
  };
  expect(await readPath('/history', 'text/html')).toEqual([200, 'no-cache', 'public/index.html']);
  expect(await readPath('/assets/app.js')).toEqual([200, expect.stringContaining('immutable'), 'public/assets/app.js']);
  for (const path of ['/assets/missing.js', '/..%2Fprivate.txt'])
    expect(await readPath(path)).toEqual([404, 'no-cache', expect.stringContaining('not_found')]);
});

test('malformed bodies, ids and cursors get an error response, never a 500', { timeout: 120_000 }, async ({
  environment,
  building,
}) => {
  const { id: tagId } = await environment.enrolTag(building, '04A1B2C3', 'Blue fob');
  await environment.enrolTag(building, 'ED0BA996', 'Untouched fob');
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1 }),
    fc.constantFrom('\0', "'; drop table users; --", '__proto__', '%', 'x'.repeat(300)),
  );
  const valueArbitrary = fc.oneof(
    textArbitrary,
    textArbitrary,
    fc.jsonValue({ maxDepth: 1 }),
    fc.uuid(),
    fc.constantFrom('\ud800', 'ios', 'open', '0000-01-01T00:00:00Z'),
  );
  const cursorArbitrary = fc.oneof(
    textArbitrary,
    fc
      .array(fc.oneof(fc.maxSafeInteger(), fc.double()), { maxLength: 2 })
      .map((values) => btoa(JSON.stringify(values))),
  );
  const createIdArbitrary = (validId = crypto.randomUUID()) =>
    fc.oneof({ arbitrary: fc.constant(validId), weight: 4 }, fc.uuid(), textArbitrary);
  const params = fc.record({
    unitId: createIdArbitrary(building.unitId),
    tagId: createIdArbitrary(tagId),
    membershipId: createIdArbitrary(),
    commandId: createIdArbitrary(),
    eventId: createIdArbitrary(),
  });
  const query = fc.record(
    { cursor: cursorArbitrary, type: fc.constantFrom('all', 'constructor'), keepTags: textArbitrary },
    { requiredKeys: [] },
  );

  for (const route of Object.values(routes).filter((route) => route !== routes.logOut && route !== routes.deleteMe)) {
    const fields = Object.fromEntries(Object.keys(route.body?.shape ?? {}).map((key) => [key, valueArbitrary]));
    const body = route.body
      ? fc.oneof(fc.record(fields), fc.record(fields, { requiredKeys: [] }), valueArbitrary)
      : fc.constant(undefined);
    const checkRequest = async (request) => {
      const response = await building.admin.api.sendRequest(route, request);
      expect(response.status).toBeLessThan(500);
      (response.status < 400 ? route.response : errorResponseSchema)?.parse(response.body);
    };
    await fc.assert(fc.asyncProperty(fc.record({ params, query, body }), checkRequest), { seed: 8, numRuns: 60 });
  }
  expect((await building.admin.api.callRoute(routes.listTags, { params: building })).tags).toMatchObject([
    { label: 'Untouched fob' },
  ]);
});

test('a request that offers an upgrade to HTTP/2 is served as HTTP/1.1', async ({ environment }) => {
  const [response] = await once(
    get(`${environment.serverUrl}/health`, { headers: { connection: 'Upgrade', upgrade: 'h2c' } }),
    'response',
  );
  expect(response.resume().statusCode).toBe(200);
});
