import { DAY_MS, MINUTE_MS } from '@foyerkey/protocol';
import { type Clock, systemClock } from '@foyerkey/server/clock';
import { readConfig } from '@foyerkey/server/config';
import type { ProvisionedUnit } from '@foyerkey/server/features/units/provision-unit';
import { startServer } from '@foyerkey/server/start-server';
import { UnitSimulator } from '../unit-simulator/unit-simulator';
import { SEED_ACCOUNTS } from './seed-accounts';
import { SeedActions } from './seed-actions';

export const SEED_UNIT_LABEL = 'Linden Court';

const UIDS = {
  admin: '04D2195A3B7180',
  resident: '7C3E91B4',
  cleaner: 'A45F0E62',
  lost: '5B8D27F1',
  unknown: '93C6407D',
};

/** Returns a local time of day, `dayCount` days ago. */
function getPastTimeMs(dayCount: number, hour: number, minute: number): number {
  return new Date(Date.now() - dayCount * DAY_MS).setHours(hour, minute, 0, 0);
}

async function runActions(actions: SeedActions, setTime: (timeMs: number) => Promise<void>): Promise<void> {
  await setTime(getPastTimeMs(4, 10, 5));
  const admin = await actions.claimUnit(SEED_ACCOUNTS.admin, SEED_UNIT_LABEL);
  await actions.sendOpen(admin);
  await actions.enrolTag(admin, UIDS.admin, 'Brass keyring', admin);
  await actions.enrolTag(admin, UIDS.cleaner, "Cleaner's card");

  await setTime(getPastTimeMs(3, 18, 20));
  const resident = await actions.addResident(admin, SEED_ACCOUNTS.resident);
  const neighbour = await actions.addResident(admin, SEED_ACCOUNTS.neighbour);
  await actions.enrolTag(admin, UIDS.resident, 'Blue fob', resident);
  const lostTagId = await actions.enrolTag(admin, UIDS.lost, 'Red fob', neighbour);

  const timedActions: [timeMs: number, runAction: () => Promise<unknown>][] = [
    [getPastTimeMs(3, 21, 42), () => actions.sendOpen(resident)],
    [getPastTimeMs(2, 7, 15), () => actions.presentTag(UIDS.cleaner)],
    [getPastTimeMs(2, 12, 48), () => actions.presentTag(UIDS.lost)],
    [getPastTimeMs(2, 17, 31), () => actions.presentTag(UIDS.resident)],
    [getPastTimeMs(2, 23, 9), () => actions.forceDoor()],
    [getPastTimeMs(2, 23, 14), () => actions.acknowledgeAlerts(resident)],
    [getPastTimeMs(1, 8, 56), () => actions.sendOpen(neighbour)],
    [getPastTimeMs(1, 9, 20), () => actions.removeTag(admin, lostTagId)],
    [getPastTimeMs(1, 14, 3), () => actions.presentTag(UIDS.lost)],
    [getPastTimeMs(1, 19, 37), () => actions.presentTag(UIDS.admin)],
    [Date.now() - 110 * MINUTE_MS, () => actions.presentTag(UIDS.unknown)],
    [Date.now() - 65 * MINUTE_MS, () => actions.sendOpen(neighbour)],
    [Date.now() - 25 * MINUTE_MS, () => actions.claimUnit(SEED_ACCOUNTS.pending)],
    [Date.now() - 12 * MINUTE_MS, () => actions.presentTag(UIDS.resident)],
  ];
  for (const [timeMs, runAction] of timedActions) {
    await setTime(timeMs);
    await runAction();
  }
}

/** Gives an unclaimed unit its members, tags and history, on a temporary server whose wall time is in the past. */
export async function seedHistory(databaseUrl: string, { serial, unitKey, qrPayload }: ProvisionedUnit): Promise<void> {
  let offsetMs = 0;
  // The monotonic time does not jump, so the server stays in its start-up grace period and logs no outage.
  const clock: Clock = { ...systemClock, getTimeMs: () => Date.now() + offsetMs };
  const config = readConfig({ DATABASE_URL: databaseUrl, PORT: '0', LOG_LEVEL: 'error' });
  const server = await startServer({ config, pushSender: null, clock });
  const simulator = new UnitSimulator({ serverUrl: server.url, serial, unitKey });

  function setTime(timeMs: number): Promise<void> {
    offsetMs = timeMs - Date.now();
    // The new connection renews lastSeenAt and gives the unit the new serverTime.
    simulator.reboot();
    return simulator.waitUntilConnected();
  }

  try {
    await runActions(new SeedActions(server.url, qrPayload, simulator), setTime);
  } finally {
    simulator.stop();
    await server.stop();
  }
}
