import { OPEN_TIMEOUT_MS, routes } from '@foyerkey/protocol';
import { describe, expect, it } from 'vitest';
import { sendOpen, startCluster } from './support/cluster';

/** A 503 must come sooner than the timeout of an open would. */
const RESPONSE_POLL_OPTIONS = { timeout: OPEN_TIMEOUT_MS };
const RECOVERY_POLL_OPTIONS = { timeout: 60_000, interval: 100 };

describe('a database outage', { timeout: 120_000 }, () => {
  it.each(['reset', 'black_hole'])('of kind %s gives 503, never 401, and loses no alert', async (mode) => {
    const cluster = await startCluster();
    const building = await cluster.createBuilding();
    const { admin, unitId, simulator, frameProxy } = building;
    const api = cluster.servers[0].createApiClient(admin);
    const params = { unitId };

    for (const { databaseProxy } of cluster.servers) databaseProxy.setMode(mode);
    simulator.raiseAlert();
    const requests = [
      [routes.getHealth],
      [routes.logIn, { body: { email: admin.email, password: admin.password } }],
      [routes.registerUser, { body: { displayName: 'New', email: 'new@example.com', password: admin.password } }],
      [routes.createCommand, { params, body: { kind: 'open' } }],
      [routes.renameUnit, { params, body: { label: 'Side door' } }],
      [routes.listEvents, { params }],
      // More requests than the pool has connections.
      ...Array(50).fill([routes.getMe]),
    ];
    const answers = [];
    for (const request of requests)
      void api.sendRequest(...request).then(({ status, body }) => answers.push([status, body.error?.code]));
    await expect.poll(() => answers, RESPONSE_POLL_OPTIONS).toEqual(requests.map(() => [503, 'service_unavailable']));

    simulator.reboot();
    await expect.poll(() => [...frameProxy.refusalStatuses], RESPONSE_POLL_OPTIONS).toEqual([503]);
    expect(simulator.record).toMatchObject({ acknowledgedReportIds: { size: 0 }, errorMessages: [] });

    for (const { databaseProxy } of cluster.servers) databaseProxy.setMode('forward');
    await expect
      .poll(() => cluster.gateway.pushes[0], RECOVERY_POLL_OPTIONS)
      .toMatchObject({ type: 'unauthorised_entry' });
    await simulator.waitUntilAcknowledged();
    const { id: commandId, status } = await sendOpen(cluster.servers[1], building);
    expect(status).toBe('done');
    expect(simulator.record.lockReleases).toMatchObject([{ commandId }]);
    const { events } = await api.callRoute(routes.listEvents, { params });
    expect(events.filter(({ type }) => type === 'unauthorised_entry')).toHaveLength(1);
  });

  it('that leaves every connection half open ends without a restart', async () => {
    const cluster = await startCluster();
    const building = await cluster.createBuilding();
    for (const { databaseProxy } of cluster.servers) databaseProxy.abandonConnections();
    building.simulator.raiseAlert();

    await expect
      .poll(() => cluster.gateway.pushes[0], RECOVERY_POLL_OPTIONS)
      .toMatchObject({ type: 'unauthorised_entry' });
    const listListeners = () =>
      cluster.environment.query(
        "select from pg_stat_activity where datname = current_database() and query = 'listen foyerkey_bus'",
      );
    await expect.poll(listListeners, RECOVERY_POLL_OPTIONS).toHaveLength(2);
    await expect
      .poll(() => sendOpen(cluster.servers[1], building), RECOVERY_POLL_OPTIONS)
      .toMatchObject({ status: 'done' });
  });
});
