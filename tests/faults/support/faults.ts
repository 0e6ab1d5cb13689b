import { waitUntil } from '@foyerkey/dev/wait-until';
import { MINUTE_MS, OPEN_TIMEOUT_MS } from '@foyerkey/protocol';
import { expect } from 'vitest';
import type { Cluster, ProxiedBuilding } from './cluster';
import type { DatabaseProxyMode } from './database-proxy';
import type { FrameDirection, FrameFault } from './frame-proxy';
import type { SeededRandom } from './seeded-random';
import type { ServerProcess } from './server-process';
import { UNKNOWN_UID } from './tag-workload';

export interface FaultContext {
  cluster: Cluster;
  building: ProxiedBuilding;
  random: SeededRandom;
}

/** Resolves once the fault is lifted. */
export type Fault = (context: FaultContext) => Promise<void>;

const BACKLOG_EVENT_COUNT = 10_000;
const FAULT_TIMEOUT_MS = 3 * MINUTE_MS;

async function killServers(servers: ServerProcess[], random: SeededRandom): Promise<void> {
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  await random.sleepBetween(0, 1_000);
  await Promise.all(servers.map((server) => server.start()));
}

async function cutDatabase(servers: ServerProcess[], mode: DatabaseProxyMode, random: SeededRandom): Promise<void> {
  for (const { databaseProxy } of servers) databaseProxy.setMode(mode);
  // The range of a black hole straddles the server's query and idle-transaction timeouts.
  await (mode === 'reset' ? random.sleepBetween(0, 3_000) : random.sleepBetween(2_000, 7_000));
  for (const { databaseProxy } of servers) databaseProxy.setMode('forward');
}

/** Lasts for a number of opens instead of a time, since none is sent during an overlapping outage. */
async function applyFrameFault(
  { building: { frameProxy }, random }: FaultContext,
  frameFault: FrameFault,
): Promise<void> {
  const openCount = frameProxy.writtenOpenIds.length + random.pickInteger(4, 6);
  frameProxy.frameFault = frameFault;
  await waitUntil(
    `the servers have written ${openCount} opens`,
    () => frameProxy.writtenOpenIds.length >= openCount,
    FAULT_TIMEOUT_MS,
  );
  frameProxy.frameFault = undefined;
}

function delayPastDeadline(context: FaultContext, delayedDirection: FrameDirection): Promise<void> {
  return applyFrameFault(context, (direction) =>
    direction === delayedDirection ? { delayMs: OPEN_TIMEOUT_MS + context.random.pickInteger(-200, 400) } : {},
  );
}

async function leaveSocketHalfOpen({ building, random }: FaultContext, isUnitNotified: boolean): Promise<void> {
  const { unitSocket, serverSocket } = building.frameProxy.silenceConnection();
  if (isUnitNotified) unitSocket.terminate();
  await waitUntil(
    'the unit leaves the silent socket',
    () => unitSocket.readyState === unitSocket.CLOSED,
    FAULT_TIMEOUT_MS,
  );
  // The server's end closes after the unit has had time to replace it.
  await random.sleepBetween(500, 2_000);
  serverSocket.terminate();
}

async function replayBacklogTwice({ cluster, building: { simulator, unitId }, random }: FaultContext): Promise<void> {
  simulator.setMode('offline');
  for (let index = 0; index < BACKLOG_EVENT_COUNT; index++) {
    if (random.pickBoolean(1)) simulator.raiseAlert();
    else simulator.presentTag(UNKNOWN_UID);
  }
  const events = simulator.record.events.slice(-BACKLOG_EVENT_COUNT);
  const sendBacklog = async (): Promise<void> => {
    simulator.setMode('online');
    await waitUntil('the backlog is acknowledged', () => simulator.storage.countReports() === 0, FAULT_TIMEOUT_MS);
    // Checked after each pass, since the second would store what the first one lost.
    const rows = await cluster.environment.query('select from events where unit_id = $1 and report_id = any($2)', [
      unitId,
      events.map(({ eventId }) => eventId),
    ]);
    expect.soft(rows.length, 'stored events of a backlog').toBe(BACKLOG_EVENT_COUNT);
  };
  await sendBacklog();
  simulator.setMode('offline');
  for (const event of events) simulator.storage.saveReport(event);
  await sendBacklog();
}

export const SERVER_FAULTS: Record<string, Fault> = {
  kill_one_server: ({ cluster, random }) => killServers([random.pickItem(cluster.servers)], random),
  kill_both_servers: ({ cluster, random }) => killServers(cluster.servers, random),
  reset_database_of_one: ({ cluster, random }) => cutDatabase([random.pickItem(cluster.servers)], 'reset', random),
  reset_database_of_both: ({ cluster, random }) => cutDatabase(cluster.servers, 'reset', random),
  black_hole_database_of_one: ({ cluster, random }) =>
    cutDatabase([random.pickItem(cluster.servers)], 'black_hole', random),
  black_hole_database_of_both: ({ cluster, random }) => cutDatabase(cluster.servers, 'black_hole', random),
};

export const UNIT_FAULTS: Record<string, Fault> = {
  delay_frames: (context) => applyFrameFault(context, () => ({ delayMs: context.random.pickInteger(0, 2_000) })),
  delay_commands_past_deadline: (context) => delayPastDeadline(context, 'to_unit'),
  delay_results_past_deadline: (context) => delayPastDeadline(context, 'to_server'),
  duplicate_frames: (context) => applyFrameFault(context, () => ({ copyCount: context.random.pickInteger(1, 3) })),
  drop_frames: (context) => applyFrameFault(context, () => ({ copyCount: context.random.pickInteger(0, 1) })),
  half_open_at_server: (context) => leaveSocketHalfOpen(context, true),
  half_open_at_both_ends: (context) => leaveSocketHalfOpen(context, false),
  reboot_unit: async ({ building }) => building.simulator.reboot(),
  replay_backlog_twice: replayBacklogTwice,
};
