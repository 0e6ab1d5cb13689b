import { drainPushes, getOutcome, listHistory, registerPhone, test } from '@foyerkey/dev/testing/server-fixtures';
import { routes } from '@foyerkey/protocol';
import { expect } from 'vitest';

const listTags = async ({ api }, params) => (await api.callRoute(routes.listTags, { params })).tags;
const getSummary = async ({ api }, params) => (await api.callRoute(routes.getUnitSummary, { params })).summary;

test.for(['removal', 'leaving'])(
  "%s removes the member's tags and no others",
  async (action, { environment, building, params }) => {
    const resident = await environment.addMember(building);
    await environment.enrolTag(building, '04A1B2C3', 'Blue fob', resident.id);
    await environment.enrolTag(building, 'ED0BA996', 'Spare');
    expect(await getSummary(resident, params)).toMatchObject({ ownTagCount: 1 });
    expect(
      await getOutcome(
        resident.api.sendRequest(routes.deleteMembership, { params: resident, query: { keepTags: true } }),
      ),
    ).toBe('403 forbidden');
    await (action === 'removal' ? building.admin : resident).api.callRoute(routes.deleteMembership, {
      params: resident,
    });
    await expect.poll(() => building.simulator.getState().uids).toEqual(['ED0BA996']);
    expect(await listHistory(building, 'tag_removed')).toMatchObject([
      { tagLabel: 'Blue fob', subjectName: resident.displayName },
    ]);
  },
);

test('kept tags need review until the admin keeps them, and the admin gets a push', async ({
  environment,
  building,
  params,
}) => {
  const { admin } = building;
  const resident = await environment.addMember(building, { apartmentNumber: '12B' });
  const tag = await environment.enrolTag(building, '04A1B2C3', 'Blue fob', resident.id);
  expect(tag).toMatchObject({ holderName: resident.displayName, holderApartmentNumber: '12B', lastUsedAt: null });
  const token = await registerPhone(admin);
  await admin.api.callRoute(routes.deleteMembership, { params: resident, query: { keepTags: 'true' } });
  expect(await listTags(admin, params)).toMatchObject([
    { needsReview: true, holderUserId: null, syncStatus: 'synced' },
  ]);
  expect(await getSummary(admin, params)).toMatchObject({ reviewTagCount: 1 });
  expect(await drainPushes(environment, token)).toMatchObject([{ data: { type: 'tag_review', ...params } }]);
  await admin.api.callRoute(routes.updateTag, { params: { ...params, tagId: tag.id }, body: { needsReview: false } });
  expect(await getSummary(admin, params)).toMatchObject({ reviewTagCount: 0 });
});

test('the next admin of an unclaimed unit reviews its tags, and learns no earlier holder', async ({
  environment,
  building,
  params,
}) => {
  await environment.enrolTag(building, '04A1B2C3', 'Own fob', building.admin.id);
  await environment.enrolTag(building, 'ED0BA996', 'Spare');
  building.simulator.presentTag('ED0BA996');
  await building.simulator.waitUntilAcknowledged();
  await building.admin.api.callRoute(routes.deleteMembership, { params: building.admin });
  const admin = await environment.claimUnit(building);
  await expect
    .poll(() => listTags(admin, params))
    .toMatchObject([{ label: 'Spare', needsReview: true, lastUsedAt: null, createdBy: null }]);
  environment.clock.advanceTime(2_000);
  building.simulator.presentTag('04A1B2C3');
  await expect
    .poll(() => listHistory({ ...params, admin }))
    .toMatchObject([{ type: 'tag_denied', tagLabel: null, subjectName: null }]);
});

test("History keeps the label and holder of the event's time, also when the event arrives after the changes", async ({
  environment,
  building,
  params,
}) => {
  const { admin, simulator } = building;
  const resident = await environment.addMember(building);
  const { id: tagId } = await environment.enrolTag(building, '04A1B2C3', 'Blue fob', resident.id);
  const presentTag = () => {
    environment.clock.advanceTime(2_000);
    simulator.presentTag('04A1B2C3');
    environment.clock.advanceTime(2_000);
  };
  presentTag();
  await simulator.waitUntilAcknowledged();
  expect((await listTags(admin, params))[0].lastUsedAt).toBe((await listHistory(building))[0].occurredAt);

  simulator.setMode('offline');
  presentTag();
  await admin.api.callRoute(routes.updateTag, {
    params: { ...params, tagId },
    body: { label: 'Red fob', holderUserId: admin.id },
  });
  presentTag();
  await admin.api.callRoute(routes.removeTag, { params: { ...params, tagId } });
  simulator.setMode('online');
  await environment.waitUntilSynced(building);
  await simulator.waitUntilAcknowledged();
  expect((await listHistory(building, 'tag_open')).map(({ tagLabel, actorName }) => [tagLabel, actorName])).toEqual([
    ['Red fob', admin.displayName],
    ['Blue fob', resident.displayName],
    ['Blue fob', resident.displayName],
  ]);
});
