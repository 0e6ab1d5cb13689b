import { waitUntil } from '@foyerkey/dev/wait-until';
import { MINUTE_MS } from '@foyerkey/protocol';
import { expect, it, onTestFailed, onTestFinished, vi } from 'vitest';
import { startCluster } from './support/cluster';
import { checkConvergence } from './support/convergence-checks';
import { SERVER_FAULTS, UNIT_FAULTS } from './support/faults';
import { OpenWorkload } from './support/open-workload';
import { checkSafety, listReleases } from './support/safety-checks';
import { SeededRandom } from './support/seeded-random';
import { TagWorkload } from './support/tag-workload';
import { WorkloadRunner } from './support/workload-runner';

function readParameter(name, defaultValue) {
  const text = process.env[name] || String(defaultValue);
  if (!/^\d+$/.test(text)) throw new Error(`${name} must be a whole number, received "${text}"`);
  return Number(text);
}

const FAULT_COUNT = readParameter('FAULT_COUNT', 20);
const FAULT_SEED = readParameter('FAULT_SEED', 1);
const BUILDING_COUNT = 3;
const RECOVERY_TIMEOUT_MS = 1.5 * MINUTE_MS;
const REPORTED_VIOLATION_COUNT = 5;

async function createBuildings(runner, random) {
  const buildings = [];
  while (buildings.length < BUILDING_COUNT) {
    const building = await runner.cluster.createBuilding(random.createChild());
    const openWorkload = new OpenWorkload(runner, building);
    await openWorkload.addResidents();
    buildings.push({ ...building, openWorkload, tagWorkload: new TagWorkload(runner, building) });
  }
  return buildings;
}

/** Also proves that the checks have something to check. */
async function waitForRecovery(buildings) {
  const startMs = Date.now();
  for (const { serial, simulator } of buildings) {
    for (const expectedCause of ['command', 'tag']) {
      const isReleased = () =>
        simulator.record.lockReleases.findLast(({ cause }) => cause === expectedCause)?.timeMs > startMs;
      await waitUntil(`a ${expectedCause} opens unit ${serial}`, isReleased, RECOVERY_TIMEOUT_MS);
    }
  }
}

/** Injects the faults in overlapping pairs, one at the servers and one at a unit. */
async function injectFaults(cluster, buildings, random) {
  const faultLog = [];
  onTestFailed(() => console.error(`Injected faults:\n${faultLog.join('\n')}`));
  const faultCycles = [SERVER_FAULTS, UNIT_FAULTS].map((faults) => random.cycleItems(Object.entries(faults)));

  async function injectFault(faultCycle) {
    const [name, runFault] = faultCycle.next().value;
    const context = { cluster, building: random.pickItem(buildings), random: random.createChild() };
    await random.sleepBetween(0, 2_000);
    faultLog.push(`${new Date().toISOString()} ${name}`);
    await runFault(context);
  }

  while (faultLog.length < FAULT_COUNT) {
    await Promise.all(faultCycles.slice(0, FAULT_COUNT - faultLog.length).map(injectFault));
    await waitForRecovery(buildings);
  }
}

async function listViolations(buildings, checkBuilding) {
  const entries = (await Promise.all(buildings.map(checkBuilding))).flatMap(Object.entries);
  return entries
    .filter(([, items]) => items.length > 0)
    .map(([rule, items]) => ({ rule, count: items.length, examples: items.slice(0, REPORTED_VIOLATION_COUNT) }));
}

function formatTotals(buildings) {
  const countItems = (listItems) => buildings.flatMap(listItems).length;
  return [
    `${countItems(({ openWorkload }) => [...openWorkload.attemptByCommandId.keys()])} opens requested`,
    `${countItems((building) => listReleases(building, 'command'))} released`,
    `${countItems(({ simulator }) => simulator.record.commands.filter(({ outcome }) => outcome === 'past_deadline'))} commands too late`,
    `${countItems(({ tagWorkload }) => [...tagWorkload.tagByUid.values()].filter(({ revokedAtMs }) => revokedAtMs))} tags added and removed`,
    `${countItems(({ simulator }) => simulator.record.events)} events`,
  ].join(', ');
}

it(`keeps every rule through ${FAULT_COUNT} faults with seed ${FAULT_SEED}`, {
  timeout: (5 + FAULT_COUNT) * MINUTE_MS,
}, async () => {
  const random = new SeededRandom(FAULT_SEED);
  const cluster = await startCluster();
  const runner = new WorkloadRunner(cluster, random.createChild());
  const buildings = await createBuildings(runner, random);
  onTestFinished(() => runner.stop());
  for (const { openWorkload, tagWorkload } of buildings) {
    openWorkload.start();
    tagWorkload.start();
  }

  await waitForRecovery(buildings);
  await injectFaults(cluster, buildings, random);
  await runner.stop();

  const listUnconverged = () => listViolations(buildings, (building) => checkConvergence(cluster, building));
  // After a timeout, the assertion below reports what has not converged.
  await vi
    .waitUntil(async () => (await listUnconverged()).length === 0, { timeout: RECOVERY_TIMEOUT_MS, interval: 500 })
    .catch(() => {});
  console.info(formatTotals(buildings));
  expect.soft(await listUnconverged()).toEqual([]);
  expect.soft(await listViolations(buildings, (building) => checkSafety(cluster.environment, building))).toEqual([]);
  expect.soft([...new Set(runner.failures)]).toEqual([]);
});
