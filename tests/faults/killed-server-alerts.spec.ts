import { describe, expect, it } from 'vitest';
import { startCluster } from './support/cluster';

/** The documented limit for sending a push again after its process died. */
const RESEND_POLL_OPTIONS = { timeout: 45_000 };

/** Leaves one server running, so that it is the one that stores and sends the alert. */
async function startSingleServer() {
  const cluster = await startCluster();
  const [firstServer, secondServer] = cluster.servers;
  await secondServer.stop('SIGKILL');
  const { simulator, pushToken } = await cluster.createBuilding();

  async function raiseAlert() {
    simulator.raiseAlert();
    await simulator.waitUntilAcknowledged();
    const [{ id }] = await cluster.environment.query("select id from events where type = 'unauthorised_entry'");
    return { type: 'unauthorised_entry', eventId: id, tokens: [pushToken] };
  }
  return { ...cluster, firstServer, secondServer, raiseAlert };
}

describe('an alert whose server is killed', { timeout: 120_000 }, () => {
  it('between the commit and the send is pushed by another process', async () => {
    const { environment, gateway, firstServer, secondServer, raiseAlert } = await startSingleServer();
    // The trigger keeps the job from running, which widens the gap after the commit until the kill.
    await environment.query(`
      create function postpone_job() returns trigger language plpgsql
        as $$ begin new.run_at = 'infinity'; return new; end $$;
      create trigger postpone_job before insert on graphile_worker._private_jobs
        for each row execute function postpone_job()`);
    const expectedPush = await raiseAlert();
    await firstServer.stop('SIGKILL');
    expect(gateway.pushes).toEqual([]);

    await environment.query(
      'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())',
    );
    await secondServer.start();
    await expect.poll(() => gateway.pushes, RESEND_POLL_OPTIONS).toMatchObject([expectedPush]);
  });

  it('during the send is pushed again within 45 s', async () => {
    const { gateway, firstServer, secondServer, raiseAlert } = await startSingleServer();
    gateway.mode = 'hang';
    const expectedPush = await raiseAlert();
    await expect.poll(() => gateway.pushes).toHaveLength(1);
    await firstServer.stop('SIGKILL');

    gateway.mode = 'accept';
    await Promise.all([
      secondServer.start(),
      expect.poll(() => gateway.pushes[1], RESEND_POLL_OPTIONS).toMatchObject({ ...expectedPush, mode: 'accept' }),
    ]);
  });
});
