import { createHash, randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startScriptedUnit } from './scripted-server';
import { UnitStorage } from './unit-storage';

describe('an open', () => {
  it('releases the lock before its deadline, and not at it', async () => {
    const { unit, server, clock } = await startScriptedUnit();
    clock.advanceTime(1_000);
    await server.sendCommand({ kind: 'open', deadlineUptimeMs: 1_000 });
    const commandId = await server.sendCommand({ kind: 'open', deadlineUptimeMs: 1_001 });
    expect(unit.record.commands.map(({ outcome }) => outcome)).toEqual(['past_deadline', 'executed']);
    expect(unit.record.lockReleases).toMatchObject([{ cause: 'command', commandId, uptimeMs: 1_000 }]);
    expect(server.listFrames('command_result')).toEqual([{ type: 'command_result', commandId, status: 'done' }]);
  });

  it('runs once per commandId, also across a reboot', async () => {
    const { unit, server } = await startScriptedUnit();
    const commandId = await server.sendCommand({ kind: 'open' });
    await server.sendCommand({ kind: 'open' }, commandId);
    unit.reboot();
    await unit.waitUntilConnected();
    await server.sendCommand({ kind: 'open' }, commandId);
    expect(unit.record.commands.map(({ outcome }) => outcome)).toEqual(['executed', 'duplicate', 'duplicate']);
    expect(unit.record.lockReleases).toHaveLength(1);
  });

  it('is ignored by a silent unit, which still sends heartbeats', async () => {
    const { unit, server, clock } = await startScriptedUnit();
    unit.setMode('silent');
    clock.advanceTime(20_000);
    await server.sendCommand({ kind: 'open' });
    expect(unit.record).toMatchObject({ commands: [{ outcome: 'ignored' }], lockReleases: [] });
    expect(server.frames.map(({ type }) => type)).toEqual(['hello', 'heartbeat']);
  });
});

describe('an enrolment', () => {
  it('ends at the first UID, and logs no tag_denied for it', async () => {
    const { unit, server } = await startScriptedUnit();
    const commandId = await server.sendCommand({ kind: 'enrol_tag' });
    unit.presentTag('04:a1:b2:c3');
    unit.presentTag('ED0BA996');
    await server.flushFrames();
    expect(server.frames.slice(1)).toMatchObject([
      { commandId, status: 'done', uid: '04A1B2C3' },
      { eventType: 'tag_denied', uid: 'ED0BA996' },
    ]);
    expect(unit.getState()).toMatchObject({ isLockReleased: false, uids: [] });
  });

  it('reports a known UID, which also releases the lock and logs tag_open', async () => {
    const { unit, server } = await startScriptedUnit(new UnitStorage({ uids: ['ED0BA996'] }));
    const commandId = await server.sendCommand({ kind: 'enrol_tag' });
    unit.presentTag('ED0BA996');
    await server.flushFrames();
    expect(server.frames.slice(1)).toMatchObject([{ commandId, uid: 'ED0BA996' }, { eventType: 'tag_open' }]);
    expect(unit.getState().isLockReleased).toBe(true);
  });

  it.each([
    ['its deadline', ({ clock }) => clock.advanceTime(10_000)],
    ['cancel_command', ({ server }, commandId) => server.sendFrame({ type: 'cancel_command', commandId })],
    ['a reboot', ({ unit }) => unit.reboot()],
  ])('ends at %s', async (_cause, endEnrolment) => {
    const scriptedUnit = await startScriptedUnit();
    const { unit, server } = scriptedUnit;
    const commandId = await server.sendCommand({ kind: 'enrol_tag', deadlineUptimeMs: 10_000 });
    await server.sendFrame({ type: 'cancel_command', commandId: randomUUID() });
    expect(unit.getState().isEnrolling).toBe(true);
    await endEnrolment(scriptedUnit, commandId);
    unit.presentTag('04A1B2C3');
    expect(unit.storage.listReports()).toMatchObject([{ eventType: 'tag_denied' }]);
  });
});

describe('a sync', () => {
  it('replaces the list with 5,000 UIDs, and reports the hash of the sorted list', async () => {
    const { unit, server } = await startScriptedUnit(new UnitStorage({ uids: ['ED0BA996'] }));
    const uids = Array.from({ length: 5_000 }, (_, index) => `04${String(index).padStart(12, '0')}`);
    await server.sendCommand({ kind: 'sync_tags', uids: uids.toReversed() });
    unit.reboot();
    await unit.waitUntilConnected();
    const tagListHash = createHash('sha256').update(uids.join('\n')).digest('hex');
    expect(server.frames.slice(1)).toMatchObject([
      { status: 'done', tagListHash },
      { type: 'hello', tagListHash },
    ]);
    expect(unit.getState().uids).toEqual(uids);
  });

  it('keeps the list when an earlier sync is repeated, a sync is malformed or an error arrives', async () => {
    const { unit, server } = await startScriptedUnit();
    const commandId = await server.sendCommand({ kind: 'sync_tags', uids: [] });
    await server.sendCommand({ kind: 'sync_tags', uids: ['04A1B2C3'] });
    await server.sendCommand({ kind: 'sync_tags', uids: [] }, commandId);
    await server.sendCommand({ kind: 'sync_tags', uids: null });
    await server.sendFrame({ type: 'error', code: 'invalid_frame', message: 'invalid' });
    expect(unit.getState().uids).toEqual(['04A1B2C3']);
  });
});
