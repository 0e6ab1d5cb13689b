import { ApiClient } from '@foyerkey/dev/api-client';
import { listHistory, registerPhone, test } from '@foyerkey/dev/testing/server-fixtures';
import { routes } from '@foyerkey/protocol';
import { expect } from 'vitest';
import { issueResetCode } from '../accounts/reset-codes';

// The admin calls last, since its calls change what the others act on.
const CALLERS = ['anonymous', 'nonMember', 'otherAdmin', 'pending', 'rejected', 'removed', 'resident', 'admin'];

const allowAnyone = (status) => Array(8).fill(status);
const allowSignedIn = (status) => [401, ...Array(7).fill(status)];
const allowApproved = (status) => [401, 404, 404, 403, 403, 403, status, status];
const allowAdmin = (status) => [401, 404, 404, 403, 403, 403, 403, status];

/** Each row: the route, the status for each of CALLERS, and the body. */
const ACCESS_TABLE = [
  ['getHealth', allowAnyone(200)],
  [
    'registerUser',
    allowAnyone(201),
    ({ caller }) => ({ displayName: 'New', email: `${caller.id}@example.com`, password: 'new password' }),
  ],
  ['logIn', allowAnyone(200), ({ caller: { email, password } }) => ({ email, password })],
  [
    'resetPassword',
    allowAnyone(204),
    async ({ environment, caller }) => ({
      email: caller.email,
      password: 'new password',
      ...(await issueResetCode(environment, caller.id)),
    }),
  ],
  ['logOut', allowSignedIn(204)],
  ['getMe', allowSignedIn(200)],
  ['updateMe', allowSignedIn(200), () => ({ displayName: 'Renamed' })],
  [
    'changePassword',
    allowSignedIn(204),
    ({ caller }) => ({ currentPassword: caller.password, password: 'new password' }),
  ],
  ['registerPushToken', allowSignedIn(204), () => ({ pushToken: 'token', platform: 'ios' })],
  ['deleteMe', [401, 204, 204, 204, 204, 204, 204, 409]],
  [
    'claimUnit',
    allowSignedIn(200),
    ({ building: { serial, claimSecret } }) => ({ serial, claimSecret, apartmentNumber: '1' }),
  ],
  ['renameUnit', allowAdmin(200), () => ({ label: 'Side door' })],
  ['getUnitSummary', allowApproved(200)],
  ['sendTestAlert', allowApproved(204)],
  ['listMembers', allowAdmin(200)],
  ['approveMembership', allowAdmin(200)],
  ['rejectMembership', allowAdmin(200)],
  ['transferAdmin', allowAdmin(200)],
  ['deleteMembership', allowAdmin(204)],
  ['createCommand', allowApproved(200), () => ({ kind: 'open' })],
  ['createCommand', allowAdmin(202), () => ({ kind: 'enrol_tag' })],
  ['getCommand', allowAdmin(200)],
  ['cancelEnrolment', allowAdmin(204)],
  ['listTags', allowAdmin(200)],
  ['addTag', allowAdmin(201), ({ params: { commandId } }) => ({ commandId, label: 'Red fob' })],
  ['updateTag', allowAdmin(200), () => ({ label: 'Renamed' })],
  ['removeTag', allowAdmin(204)],
  ['listEvents', allowApproved(200)],
  ['getEvent', allowApproved(200)],
  ['acknowledgeAlert', allowApproved(200)],
];

async function createCallers(environment, building) {
  const { admin } = building;
  const callers = {
    nonMember: await environment.createUser(),
    otherAdmin: (await environment.createBuilding({ isConnected: false })).admin,
    pending: await environment.claimUnit(building),
    rejected: await environment.claimUnit(building),
    removed: await environment.addMember(building),
    resident: await environment.addMember(building),
    admin,
  };
  await admin.api.callRoute(routes.rejectMembership, { params: callers.rejected });
  await admin.api.callRoute(routes.deleteMembership, { params: callers.removed });
  await Promise.all(Object.values(callers).map((caller) => registerPhone(caller)));
  return { ...callers, anonymous: { ...(await environment.createUser()), api: new ApiClient(environment.serverUrl) } };
}

test('the table has every route of /openapi.json', async ({ environment }) => {
  const { paths } = await (await fetch(`${environment.serverUrl}/openapi.json`)).json();
  const operationIds = Object.values(paths).flatMap((path) =>
    Object.values(path).map(({ operationId }) => operationId),
  );
  expect(new Set(ACCESS_TABLE.map(([name]) => name))).toEqual(new Set(operationIds));
  expect(operationIds.sort()).toEqual(Object.keys(routes).sort());
});

test.for(ACCESS_TABLE)('%s answers %j', async ([name, expectedStatuses, buildBody], { environment, building }) => {
  const callers = await createCallers(environment, building);
  const tag = await environment.enrolTag(building, '04A1B2C3', 'Blue fob');
  building.simulator.openDoor();
  const commandId = await environment.readTag(building, 'ED0BA996');
  const [alert] = await listHistory(building, 'unauthorised_entry');
  const { membershipId } = await (/^(approve|reject)/.test(name)
    ? environment.claimUnit(building)
    : environment.addMember(building));
  const params = { unitId: building.unitId, tagId: tag.id, commandId, eventId: alert.id, membershipId };

  const responses = [];
  for (const caller of CALLERS.map((role) => callers[role])) {
    responses.push(
      await caller.api.sendRequest(routes[name], {
        params,
        body: await buildBody?.({ environment, building, caller, params }),
      }),
    );
  }
  expect(responses.map(({ status }) => status)).toEqual(expectedStatuses);
  // A response has no field beyond its schema's, and neither it nor the log has a full UID or a secret.
  for (const { body } of responses.filter(({ status }) => status < 300))
    expect(routes[name].response?.parse(body)).toEqual(body);
  const secretPattern = new RegExp(
    `04A1B2C3|ED0BA996|${building.claimSecret}|${building.unitKey}|${building.admin.sessionToken}|${building.admin.password}`,
    'i',
  );
  expect(JSON.stringify([responses, environment.logLines, environment.pushSender.attempts])).not.toMatch(secretPattern);
});

test("an admin cannot reach another unit's tag or enrolment through their own unit", async ({
  environment,
  building,
}) => {
  const tag = await environment.enrolTag(building, '04A1B2C3', 'Blue fob');
  const commandId = await environment.readTag(building, 'ED0BA996');
  const { unitId, admin } = await environment.createBuilding({ user: building.admin });
  const request = { params: { unitId, tagId: tag.id }, body: { commandId, label: 'Taken' } };
  const responses = await Promise.all(
    [routes.updateTag, routes.removeTag, routes.addTag].map((route) => admin.api.sendRequest(route, request)),
  );
  expect(responses.map(({ status }) => status)).toEqual([404, 404, 409]);
});
