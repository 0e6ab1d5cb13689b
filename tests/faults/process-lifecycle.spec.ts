import { waitUntil } from '@foyerkey/dev/wait-until';
import { createClient } from '@foyerkey/server/database/database';
import { describe, expect, it } from 'vitest';
import { createCluster, sendOpen, startCluster } from './support/cluster';

describe('server processes', { timeout: 120_000 }, () => {
  it('start and migrate an empty database at the same moment', async () => {
    const cluster = await createCluster();
    const { environment } = cluster;
    // An uncommitted type of the first migration stalls both processes, however far apart they load, until it is rolled back.
    const blockingClient = createClient(environment.databaseUrl);
    await blockingClient.connect();
    await blockingClient.query('begin; create type command_kind as enum ()');
    const isEachBlocked = async () =>
      (
        await environment.query(
          "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
        )
      ).length === 2;
    await Promise.all([
      cluster.startServers(),
      waitUntil('both processes wait for a lock', isEachBlocked, 60_000).finally(() => blockingClient.end()),
    ]);

    expect(
      await environment.query('select hash from drizzle.__drizzle_migrations group by hash having count(*) > 1'),
    ).toEqual([]);
    expect(await sendOpen(cluster.servers[1], await cluster.createBuilding())).toMatchObject({ status: 'done' });
  });

  // The unit is connected to the server with index 0.
  it.each([
    { description: 'both the request and the unit', requestIndex: 0, stoppedIndex: 0 },
    { description: 'the request', requestIndex: 1, stoppedIndex: 1 },
    { description: 'the unit', requestIndex: 1, stoppedIndex: 0 },
  ])(
    'finish an open in flight when SIGTERM reaches the one with $description',
    async ({ requestIndex, stoppedIndex }) => {
      const cluster = await startCluster();
      const building = await cluster.createBuilding();
      const { frameProxy, simulator } = building;
      frameProxy.frameFault = (direction) => ({ delayMs: direction === 'to_unit' ? 2_000 : 0 });
      const pendingOpen = sendOpen(cluster.servers[requestIndex], building);
      await expect.poll(() => frameProxy.writtenOpenIds).toHaveLength(1);
      frameProxy.frameFault = undefined;

      const exitStatus = cluster.servers[stoppedIndex].stop('SIGTERM');
      expect(simulator.record.lockReleases).toEqual([]);
      expect(await pendingOpen).toMatchObject({ status: 'done' });
      expect(await exitStatus).toBe(0);
      expect(simulator.record.lockReleases).toHaveLength(1);
      expect(await cluster.environment.query('select type from events')).toEqual([{ type: 'remote_open' }]);
    },
  );
});
