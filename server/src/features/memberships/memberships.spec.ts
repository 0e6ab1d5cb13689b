import { drainPushes, getOutcome, listHistory, registerPhone, test } from '@foyerkey/dev/testing/server-fixtures';
import { routes } from '@foyerkey/protocol';
import fc from 'fast-check';
import { expect } from 'vitest';
import { getTimestamp } from '../../clock';

const sendClaim = ({ api }, { serial, claimSecret }, fields) =>
  api.sendRequest(routes.claimUnit, { body: { serial, claimSecret, apartmentNumber: '1', ...fields } });
const listMemberships = async ({ api }) => (await api.callRoute(routes.getMe)).memberships;
const createUsers = (environment, count) => Promise.all(Array.from({ length: count }, () => environment.createUser()));

test('50 simultaneous claims on two processes make one admin and 49 pending residents', async ({
  environment,
  secondServer,
}) => {
  const unit = await environment.provisionUnit();
  const users = await createUsers(environment, 50);
  const phones = await Promise.all(
    users.map((user, index) => (index % 2 ? environment.createSession(user, secondServer.url) : user)),
  );
  const responses = await Promise.all(phones.map((phone) => sendClaim(phone, unit)));
  const outcomes = responses.map(({ body: { membership } }) => `${membership.role} ${membership.status}`);
  expect(outcomes.sort()).toEqual(['admin approved', ...Array(49).fill('resident pending')]);
});

test("a claim takes typed codes, and only the first claimant's label is used", async ({ environment }) => {
  const unit = await environment.provisionUnit();
  const typedUnit = { serial: unit.serial.toLowerCase(), claimSecret: ` ${unit.linkCode.slice(10).toLowerCase()} ` };
  const [admin, resident] = await createUsers(environment, 2);
  await sendClaim(admin, typedUnit, { label: ' Elm Street 4 ' });
  const { membership } = (await sendClaim(resident, typedUnit, { label: 'Other', apartmentNumber: " 12B'; -- " })).body;
  expect(membership).toMatchObject({
    status: 'pending',
    apartmentNumber: "12B'; --",
    verificationCode: expect.stringMatching(/^\d{6}$/),
  });
  expect(membership.unit).toEqual({ id: membership.unitId, label: 'Elm Street 4' });
  const { members } = await admin.api.callRoute(routes.listMembers, { params: membership });
  expect(members[1]).toMatchObject({
    verificationCode: membership.verificationCode,
    email: resident.email,
    displayName: resident.displayName,
  });
});

test('a wrong serial and a wrong secret get the same answer, and 10 failures block further claims', async ({
  environment,
  building,
}) => {
  const user = await environment.createUser();
  const responses = [];
  for (let index = 0; index < 10; index++)
    responses.push(await sendClaim(user, building, index % 2 ? { serial: 'X' } : { claimSecret: 'X' }));
  expect(await getOutcome(responses[9])).toBe('400 invalid_claim');
  expect(responses[0].body).toEqual(responses[1].body);
  expect(await getOutcome(sendClaim(user, building))).toBe('429 rate_limited');
  expect(await getOutcome(sendClaim(await environment.createUser(), building))).toBe('200');
});

test('a repeat scan changes no pending, rejected or approved membership, and a rejection cannot be cancelled', async ({
  environment,
  building,
}) => {
  const user = await environment.claimUnit(building);
  const expectUnchanged = async (status) => {
    const [membership] = await listMemberships(user);
    expect((await sendClaim(user, building, { apartmentNumber: 'other' })).body.membership).toEqual({
      ...membership,
      status,
    });
  };
  await expectUnchanged('pending');
  await building.admin.api.callRoute(routes.rejectMembership, { params: user });
  expect(await getOutcome(user.api.sendRequest(routes.deleteMembership, { params: user }))).toBe(
    '409 invalid_membership_status',
  );
  await expectUnchanged('rejected');
  expect(JSON.stringify(await listMemberships(user))).not.toMatch(new RegExp(`${building.admin.id}|online|doorState`));
  await building.admin.api.callRoute(routes.approveMembership, { params: user });
  await expectUnchanged('approved');
  for (const route of [routes.approveMembership, routes.rejectMembership]) {
    expect(await getOutcome(building.admin.api.sendRequest(route, { params: user }))).toBe(
      '409 invalid_membership_status',
    );
  }
  expect(await listHistory(building)).toMatchObject([{ type: 'member_approved', subjectName: user.displayName }]);
});

test('after cancelling, leaving or removal a scan makes a new pending request', async ({ environment, building }) => {
  const [cancelling, leaving, removed] = [
    await environment.claimUnit(building),
    await environment.addMember(building),
    await environment.addMember(building),
  ];
  await cancelling.api.callRoute(routes.deleteMembership, { params: cancelling });
  await leaving.api.callRoute(routes.deleteMembership, { params: leaving });
  await building.admin.api.callRoute(routes.deleteMembership, { params: removed });
  expect(await Promise.all([cancelling, leaving, removed].map(listMemberships))).toMatchObject([
    [],
    [{ status: 'removed', decidedBy: leaving.id }],
    [{ status: 'removed', decidedBy: null }],
  ]);
  for (const user of [cancelling, leaving, removed]) {
    const { membership } = (await sendClaim(user, building, { apartmentNumber: '7' })).body;
    expect(membership).toMatchObject({ role: 'resident', status: 'pending', apartmentNumber: '7', decidedAt: null });
  }
});

test('the admin leaves only after a transfer, which goes only to an approved resident', async ({
  environment,
  building,
}) => {
  const { admin } = building;
  const resident = await environment.addMember(building);
  expect(await getOutcome(admin.api.sendRequest(routes.deleteMembership, { params: admin }))).toBe(
    '409 admin_transfer_required',
  );
  for (const target of [await environment.claimUnit(building), admin]) {
    expect(await getOutcome(admin.api.sendRequest(routes.transferAdmin, { params: target }))).toBe(
      '409 invalid_membership_status',
    );
  }
  expect((await admin.api.callRoute(routes.transferAdmin, { params: resident })).membership).toMatchObject({
    userId: resident.id,
    role: 'admin',
  });
  expect(await listMemberships(admin)).toMatchObject([{ role: 'resident', status: 'approved' }]);
  await admin.api.callRoute(routes.deleteMembership, { params: admin });
});

test('when the only member leaves, requests are dropped, any scan makes the admin, and earlier history stays hidden', async ({
  environment,
  building,
  unit,
  params,
}) => {
  const [pending, rejected] = [await environment.claimUnit(building), await environment.claimUnit(building)];
  await building.admin.api.callRoute(routes.rejectMembership, { params: rejected });
  await unit.sendEvent('unauthorised_entry', { occurredAt: getTimestamp(environment.clock, 30_000) });
  const [earlierAlert] = await listHistory(building);
  await building.admin.api.callRoute(routes.deleteMembership, { params: building.admin });
  expect(await listMemberships(pending)).toEqual([]);

  expect((await sendClaim(rejected, building)).body.membership).toMatchObject({ role: 'admin', status: 'approved' });
  const token = await registerPhone(rejected);
  await unit.sendEvent('unauthorised_entry', { occurredAt: getTimestamp(environment.clock, -600_000) });
  expect(await listHistory({ ...params, admin: rejected })).toEqual([]);
  expect(await getOutcome(rejected.api.sendRequest(routes.getEvent, { params: { eventId: earlierAlert.id } }))).toBe(
    '404 not_found',
  );
  expect((await rejected.api.callRoute(routes.getUnitSummary, { params })).summary).toMatchObject({
    lastEvent: null,
    unacknowledgedAlert: null,
  });

  await unit.sendEvent('unauthorised_entry');
  const [newAlert] = await listHistory({ ...params, admin: rejected });
  expect(await drainPushes(environment, token)).toMatchObject([{ data: { eventId: newAlert.id } }]);
});

test('a burst of requests makes one push to the admin, and residents see no count', async ({
  environment,
  building,
  params,
}) => {
  const token = await registerPhone(building.admin);
  const [resident] = await Promise.all([
    environment.addMember(building),
    environment.claimUnit(building),
    environment.claimUnit(building),
  ]);
  expect(await drainPushes(environment, token)).toMatchObject([{ data: { type: 'member_request', ...params } }]);
  const residentToken = await registerPhone(resident);
  environment.clock.advanceTime(30_000);
  await environment.claimUnit(building);
  expect([(await drainPushes(environment, token)).length, await drainPushes(environment, residentToken)]).toEqual([
    2,
    [],
  ]);
  const summaries = await Promise.all(
    [building.admin, resident].map(({ api }) => api.callRoute(routes.getUnitSummary, { params })),
  );
  expect(summaries).toMatchObject([
    { summary: { pendingRequestCount: 3, approvedMemberCount: 2 } },
    { summary: { pendingRequestCount: 0 } },
  ]);
});

test('racing claims, approvals, transfers, leaves, removals and deletions keep exactly one admin', {
  timeout: 120_000,
}, async ({ environment }) => {
  const routeByAction = {
    approve: routes.approveMembership,
    transfer: routes.transferAdmin,
    remove: routes.deleteMembership,
    leave: routes.deleteMembership,
    delete: routes.deleteMe,
  };
  const operationArbitrary = fc.record({
    action: fc.constantFrom('claim', 'claim', 'claim', 'approve', 'approve', ...Object.keys(routeByAction)),
    userIndex: fc.nat(7),
    unitIndex: fc.nat(1),
  });
  const roundsArbitrary = fc.array(fc.array(operationArbitrary, { minLength: 8, maxLength: 8 }), {
    minLength: 6,
    maxLength: 6,
  });
  const succeededActions = new Set();

  function sendOperation({ action, userIndex }, users, unit, rows) {
    const unitRows = rows.filter(({ serial }) => serial === unit.serial);
    const target = unitRows[userIndex % unitRows.length];
    if (action === 'claim' || !target) return { action: 'claim', response: sendClaim(users[userIndex], unit) };
    const callerRow = ['leave', 'delete'].includes(action)
      ? target
      : (unitRows.find(({ role }) => role === 'admin') ?? target);
    const { api } = users.find(({ id }) => id === callerRow.user_id);
    return { action, response: api.sendRequest(routeByAction[action], { params: { membershipId: target.id } }) };
  }

  async function runRounds(rounds) {
    const users = await createUsers(environment, 8);
    const units = [await environment.provisionUnit(), await environment.provisionUnit()];
    let rows = [];
    for (const operations of rounds) {
      for (const { action, response } of operations.map((operation) =>
        sendOperation(operation, users, units[operation.unitIndex], rows),
      )) {
        const { status } = await response;
        expect(status).toBeLessThan(500);
        if (status < 300) succeededActions.add(action);
      }
      rows = await environment.query(
        'select memberships.*, serial from memberships join door_units on door_units.id = unit_id order by requested_at',
      );
      const violations = await environment.query(`select unit_id from memberships where status <> 'removed'
        group by unit_id having count(*) filter (where role = 'admin' and status = 'approved') <> 1`);
      expect(violations).toEqual([]);
    }
  }

  await fc.assert(fc.asyncProperty(roundsArbitrary, runRounds), { seed: 6, numRuns: 20, endOnFailure: true });
  expect([...succeededActions].sort()).toEqual(['approve', 'claim', 'delete', 'leave', 'remove', 'transfer']);
});
