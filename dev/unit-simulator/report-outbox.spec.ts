import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { FileUnitStorage } from './file-unit-storage';
import { startScriptedUnit } from './scripted-server';

const UID = 'ED0BA996';

describe('a report', () => {
  it.each([
    ['ack', { type: 'ack' }],
    ['invalid_frame', { type: 'error', code: 'invalid_frame', message: 'invalid' }],
  ])('is resent every 5 s until %s', async (_name, answer) => {
    const { unit, server, clock } = await startScriptedUnit();
    server.acknowledgesReports = false;
    unit.presentTag(UID);
    const [event] = unit.record.events;
    clock.advanceTime(14_999);
    await server.sendFrame({ ...answer, reportId: event.eventId });
    clock.advanceTime(10_000);
    await server.flushFrames();
    expect(server.listFrames('event')).toEqual([event, event, event]);
    expect(unit.getState().pendingReportCount).toBe(0);
    expect(unit.record.acknowledgedReportIds.has(event.eventId)).toBe(answer.type === 'ack');
  });

  it('is sent from a file by a unit in a new process, along with the tag list', async () => {
    const directory = mkdtempSync(join(tmpdir(), 'foyerkey-unit-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    const filePath = join(directory, 'units', 'storage.json');
    const first = await startScriptedUnit(new FileUnitStorage(filePath));
    first.server.acknowledgesReports = false;
    await first.server.sendCommand({ kind: 'sync_tags', uids: [UID] });
    first.unit.presentTag(UID);
    await first.server.flushFrames();
    first.unit.stop();

    const second = await startScriptedUnit(new FileUnitStorage(filePath));
    await second.unit.waitUntilAcknowledged();
    expect(second.server.frames.slice(1)).toEqual([first.server.frames[1], first.server.frames[2]]);
    expect(new FileUnitStorage(filePath).getSnapshot()).toMatchObject({ uids: [UID], reports: [] });
  });

  it('has at most 32 in flight, and sends results and new alerts ahead of a backlog', async () => {
    const { unit, server, clock } = await startScriptedUnit();
    server.acknowledgesReports = false;
    unit.setMode('offline');
    for (let count = 0; count < 100; count++) {
      unit.openDoor();
      unit.closeDoor();
    }
    clock.advanceTime(61_000);
    unit.setMode('online');
    await unit.waitUntilConnected();
    unit.openDoor();
    const commandId = await server.sendCommand({ kind: 'open' });
    const { events } = unit.record;
    expect(server.listFrames('event')).toEqual(events.slice(0, 32));
    expect(server.listFrames('command_result')).toEqual([]);

    for (const { eventId } of events.slice(0, 3)) await server.sendFrame({ type: 'ack', reportId: eventId });
    expect(server.frames.slice(-3)).toMatchObject([
      { commandId },
      { eventId: events[100].eventId },
      { eventId: events[32].eventId },
    ]);
  });
});

describe('occurredAt', () => {
  it('is the last serverTime plus the uptime since', async () => {
    const { unit, server, clock } = await startScriptedUnit();
    await server.sendFrame({ type: 'heartbeat_ack', serverTime: '2031-05-06T07:08:00.000Z' });
    clock.advanceTime(1_500);
    unit.presentTag(UID);
    expect(unit.record.events).toMatchObject([{ occurredAt: '2031-05-06T07:08:01.500Z' }]);
  });

  it('is derived later within a boot, and is null for a boot that never had a serverTime', async () => {
    const { unit, server, clock } = await startScriptedUnit();
    unit.setMode('offline');
    for (let bootCount = 0; bootCount < 2; bootCount++) {
      unit.reboot();
      unit.presentTag(UID);
    }
    const expectedTime = new Date(clock.getTimeMs()).toISOString();
    clock.advanceTime(90_000);
    unit.setMode('online');
    await unit.waitUntilAcknowledged();
    expect(server.listFrames('event').map(({ occurredAt }) => occurredAt)).toEqual([null, expectedTime]);
  });
});
