import { describe, expect, it } from 'vitest';
import { FakeClock } from '../testing/fake-clock';
import { ScriptedServer, startScriptedUnit } from './scripted-server';
import { MAX_BACKOFF_MS } from './server-link';

const EMPTY_LIST_HASH = 'e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855';

describe('the link to the server', () => {
  it('authenticates with Basic credentials and sends hello first', async () => {
    const { server } = await startScriptedUnit();
    expect(server.connections[0].request).toMatchObject({
      url: '/channels/unit',
      headers: { authorization: `Basic ${btoa('SERIAL01:key')}` },
    });
    expect(server.frames).toMatchObject([
      { type: 'hello', protocolVersion: 1, uptimeMs: 0, doorState: 'closed', tagListHash: EMPTY_LIST_HASH },
    ]);
  });

  it('sends a heartbeat every 20 s and at once when doorState changes', async () => {
    const { unit, server, clock } = await startScriptedUnit();
    clock.advanceTime(41_000);
    unit.openDoor();
    unit.openDoor();
    unit.closeDoor();
    await server.flushFrames();
    expect(server.listFrames('heartbeat').map(({ uptimeMs, doorState }) => [uptimeMs, doorState])).toEqual([
      [20_000, 'closed'],
      [40_000, 'closed'],
      [41_000, 'open'],
      [41_000, 'closed'],
    ]);
  });

  it('reconnects after 45 s with no frame from the server', async () => {
    const { unit, server, clock } = await startScriptedUnit();
    server.answersHeartbeats = false;
    clock.advanceTime(44_999);
    expect(unit.getState().isConnected).toBe(true);
    clock.advanceTime(1);
    expect(unit.getState().isConnected).toBe(false);
    clock.advanceTime(MAX_BACKOFF_MS);
    await server.waitForConnectionCount(2);
  });

  it('keeps its connection when a FakeClock jumps past the idle timeout', async () => {
    const clock = new FakeClock();
    const server = new ScriptedServer(clock);
    await server.connectUnit();
    clock.advanceTime(3_600_000);
    await expect.poll(() => server.listFrames('heartbeat')).toHaveLength(1);
    await server.flushFrames();
    expect(server.connections).toHaveLength(1);
  });

  it('doubles a jittered backoff up to the maximum while no hello is answered', async () => {
    const { server, clock } = await startScriptedUnit();
    server.answersHeartbeats = false;
    const jitterRatios = new Set();
    for (const [index, backoffMs] of [250, 500, 1_000, 2_000, 4_000, 4_000].entries()) {
      server.getSocket().terminate();
      await expect.poll(() => clock.getNextTimerDelayMs()).toBeLessThanOrEqual(backoffMs);
      const delayMs = clock.getNextTimerDelayMs();
      expect(delayMs).toBeGreaterThanOrEqual(backoffMs / 2);
      jitterRatios.add(delayMs / backoffMs);
      clock.advanceTime(delayMs);
      await server.waitForConnectionCount(index + 2);
    }
    expect(jitterRatios.size).toBeGreaterThan(1);
  });

  it('makes no attempt to connect while offline, and connects at once when set online', async () => {
    const { unit, server, clock } = await startScriptedUnit();
    unit.setMode('offline');
    expect(clock.getNextTimerDelayMs()).toBe(Number.POSITIVE_INFINITY);
    unit.setMode('online');
    await unit.waitUntilConnected();
    expect(server.connections).toHaveLength(2);
  });

  it('restarts uptimeMs at a reboot, also when a connection attempt is under way', async () => {
    const { unit, server, clock } = await startScriptedUnit();
    clock.advanceTime(7_000);
    unit.reboot();
    unit.reboot();
    await unit.waitUntilConnected();
    expect(server.listFrames('hello').map(({ uptimeMs }) => uptimeMs)).toEqual([0, 0]);
  });

  it('ignores unknown types, unknown fields and text that is not JSON', async () => {
    const { unit, server } = await startScriptedUnit();
    server.getSocket().send('{');
    await server.sendFrame({ type: 'update_firmware' });
    await server.sendCommand({ kind: 'open', priority: 1 });
    expect(unit.getState()).toMatchObject({ isConnected: true, isLockReleased: true });
  });
});
