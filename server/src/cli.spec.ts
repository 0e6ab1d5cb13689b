import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { NodeProcess } from '@foyerkey/dev/node-process';
import { getOutcome, test } from '@foyerkey/dev/testing/server-fixtures';
import { connectApp, connectUnit, openUnitSocket } from '@foyerkey/dev/testing/socket-client';
import { createEmptyDatabase } from '@foyerkey/dev/testing/test-database';
import { parseQrPayload, routes } from '@foyerkey/protocol';
import QRCode from 'qrcode';
import { expect, onTestFinished } from 'vitest';

async function runCli({ databaseUrl }, ...args) {
  const child = new NodeProcess(['server/dist/cli.js', ...args], { DATABASE_URL: databaseUrl });
  return { exitCode: await child.exitStatus, stdout: child.stdout, stderr: child.stderr };
}

const runJsonCli = async (environment, ...args) => JSON.parse((await runCli(environment, ...args, '--json')).stdout);

test('unit provision migrates an empty database, writes a label, and creates nothing when the label cannot be written', async () => {
  const database = await createEmptyDatabase();
  const directory = await mkdtemp(join(tmpdir(), 'foyerkey-label-'));
  onTestFinished(() => Promise.all([database.drop(), rm(directory, { recursive: true })]));
  const target = { databaseUrl: database.url };
  const args = ['unit', 'provision', '--label-file', join(directory, 'label.svg')];
  const { serial, qrPayload, linkCode } = await runJsonCli(target, ...args);
  expect(await runCli(target, ...args)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('already exists'),
  });

  const label = await readFile(args[3], 'utf8');
  expect(label).toContain(await QRCode.toString(qrPayload, { type: 'svg', errorCorrectionLevel: 'Q' }));
  expect([...label.matchAll(/>((?:\w{4}-?){4})</g)].map((match) => match[1]).join('-')).toBe(linkCode);
  expect(await runJsonCli(target, 'unit', 'list')).toMatchObject([{ serial, lastSeenAt: null, adminEmail: null }]);
});

test("unit list shows last seen, firmware and sync state, and escapes a label's control characters", async ({
  environment,
  building,
  unit,
  params,
}) => {
  await unit.sendHeartbeat({ tagListHash: 'different' });
  await building.admin.api.callRoute(routes.renameUnit, { params, body: { label: 'Door\u001b[2J' } });
  const { stdout } = await runCli(environment, 'unit', 'list');
  expect(stdout).toMatch(
    new RegExp(`${building.serial}.*Door\\\\x1B.*true.*\\d\\dT\\d\\d.*${building.admin.email}.*1\\.2\\.3.*false`),
  );
});

test('unit rotate-claim-secret invalidates the old QR code', async ({ environment, building }) => {
  const { qrPayload } = await runJsonCli(environment, 'unit', 'rotate-claim-secret', building.serial.toLowerCase());
  await expect(environment.claimUnit(building)).rejects.toThrow('invalid_claim');
  await environment.addMember({ ...building, ...parseQrPayload(qrPayload) });
});

test('unit rotate-key closes the old connection, and the replacement gets the tags', async ({
  environment,
  building,
}) => {
  await environment.enrolTag(building, '04A1B2C3', 'Blue fob');
  building.simulator.stop();
  const oldUnit = await connectUnit(environment.serverUrl, building);
  const credentials = await runJsonCli(environment, 'unit', 'rotate-key', building.serial);
  expect(await oldUnit.closeCode).toBe(4409);
  await expect(openUnitSocket(environment.serverUrl, building)).rejects.toThrow('401');
  const replacement = await environment.startSimulator(credentials);
  await environment.waitUntilSynced(building);
  expect(replacement.getState().uids).toEqual(['04A1B2C3']);
});

test('unit set-admin promotes a pending user, and refuses one who has not scanned', async ({
  environment,
  building,
  params,
}) => {
  const stranger = await environment.createUser();
  expect(await runCli(environment, 'unit', 'set-admin', building.serial, stranger.email)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('must scan'),
  });
  const previousAdminApp = await connectApp(environment.serverUrl, building.admin);
  const user = await environment.claimUnit(building);
  await runJsonCli(environment, 'unit', 'set-admin', building.serial, user.email.toUpperCase());
  await previousAdminApp.takeFrame({ resource: 'me' });
  expect((await user.api.callRoute(routes.listMembers, { params })).members).toMatchObject([
    { userId: building.admin.id, role: 'resident', status: 'approved' },
    { userId: user.id, role: 'admin', status: 'approved' },
  ]);
});

test('user reset-password prints a code that sets a new password', async ({ environment }) => {
  const { email, api } = await environment.createUser();
  const [, resetCode] = /^resetCode: (.+)$/m.exec((await runCli(environment, 'user', 'reset-password', email)).stdout);
  expect(
    await getOutcome(api.sendRequest(routes.resetPassword, { body: { email, resetCode, password: 'new password' } })),
  ).toBe('204');
});
