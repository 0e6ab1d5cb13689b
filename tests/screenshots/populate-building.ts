import type { TestBuilding, TestEnvironment, TestMember, TestUser } from '@foyerkey/dev/testing/test-environment';
import { AUTHORISED_ENTRY_WINDOW_MS, routes } from '@foyerkey/protocol';

/** Moves every displayed timestamp back by the PostgreSQL `interval`. A clock jump would log the unit as offline. */
async function backdateRecords(environment: TestEnvironment, interval: string): Promise<void> {
  const statements = [
    'update events set occurred_at = occurred_at - $1::interval',
    'update tags set created_at = created_at - $1::interval',
    'update memberships set requested_at = requested_at - $1::interval, decided_at = decided_at - $1::interval',
  ];
  for (const statement of statements) await environment.query(statement, [interval]);
}

/** Gives `building` residents and tags from weeks ago, an afternoon of events and one pending request. */
export async function populateBuilding(environment: TestEnvironment, building: TestBuilding): Promise<void> {
  const { admin, simulator, unitId } = building;

  function createUser(displayName: string): Promise<TestUser> {
    return environment.createUser({ displayName, email: `${displayName.toLowerCase().replace(' ', '.')}@example.com` });
  }

  async function addResident(displayName: string, apartmentNumber: string): Promise<TestMember> {
    return environment.addMember(building, { user: await createUser(displayName), apartmentNumber });
  }

  function openDoor({ api }: TestUser): Promise<unknown> {
    return api.callRoute(routes.createCommand, { params: { unitId }, body: { kind: 'open' } });
  }

  const mei = await addResident('Mei Tanaka', '2');
  const omar = await addResident('Omar Haddad', '4');
  const ben = await addResident('Ben Okafor', '7');
  const sofia = await addResident('Sofia Lind', '10');
  await environment.enrolTag(building, '5C19E07A', 'Cleaners');
  await environment.enrolTag(building, '04D27F1A6B3E80', 'White card', omar.id);
  await backdateRecords(environment, '12 days');
  await environment.enrolTag(building, 'ED0BA996', 'Red fob', mei.id);
  await environment.enrolTag(building, '04A1B2C3', 'Blue fob', ben.id);
  await backdateRecords(environment, '23 days');

  // Each action, and the time that passes after it.
  const timeline: [() => unknown, string][] = [
    [() => simulator.presentTag('ED0BA996'), '0:41:17'],
    [() => simulator.presentTag('5C19E07A'), '1:36:12'],
    [() => openDoor(admin), '1:13:01'],
    [() => simulator.presentTag('04D27F1A6B3E80'), '0:58:46'],
    [() => openDoor(mei), '1:07:19'],
    [() => simulator.presentTag('9F44C210'), '0:49:13'],
    [() => simulator.presentTag('04A1B2C3'), '0:22:34'],
    [() => simulator.presentTag('ED0BA996'), '0:09:33'],
    [
      async () => environment.claimUnit(building, { user: await createUser('Nina Okafor'), apartmentNumber: '7' }),
      '0:08:56',
    ],
    [() => openDoor(sofia), '0:06:42'],
  ];
  for (const [runAction, interval] of timeline) {
    await runAction();
    await simulator.waitUntilAcknowledged();
    await backdateRecords(environment, interval);
  }
  // The unit's own record of its last lock release is not backdated.
  environment.clock.advanceTime(AUTHORISED_ENTRY_WINDOW_MS);
}
