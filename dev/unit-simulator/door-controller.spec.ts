import { describe, expect, it } from 'vitest';
import { startScriptedUnit } from './scripted-server';
import { UnitStorage } from './unit-storage';

const KNOWN_UID = '04A1B2C3D4E5F6';

const startUnitWithTag = () => startScriptedUnit(new UnitStorage({ uids: [KNOWN_UID] }));
const listEventTypes = (unit) => unit.record.events.map(({ eventType }) => eventType);

describe('the reader', () => {
  it('decides alone while offline', async () => {
    const { unit } = await startUnitWithTag();
    unit.setMode('offline');
    unit.presentTag('04A1B2C3');
    unit.presentTag(KNOWN_UID);
    expect(listEventTypes(unit)).toEqual(['tag_denied', 'tag_open']);
    expect(unit.record.lockReleases).toMatchObject([{ cause: 'tag', uid: KNOWN_UID }]);
  });

  it('reads a resting tag once', async () => {
    const { unit } = await startUnitWithTag();
    unit.holdTag(KNOWN_UID);
    unit.holdTag(KNOWN_UID);
    expect(listEventTypes(unit)).toEqual(['tag_open']);
    unit.withdrawTag();
    unit.holdTag(KNOWN_UID);
    expect(listEventTypes(unit)).toEqual(['tag_open', 'tag_open']);
  });

  it('refuses a uid that is not hexadecimal', async () => {
    const { unit } = await startUnitWithTag();
    expect(() => unit.presentTag('fob')).toThrow('uid must be hexadecimal, received "fob"');
  });
});

describe('the door', () => {
  it.each([
    ['a valid tag', ({ unit }) => unit.presentTag(KNOWN_UID)],
    ['an open', ({ server }) => server.sendCommand({ kind: 'open' })],
    ['the exit button', ({ unit }) => unit.pressExitButton()],
  ])('raises unauthorised_entry only when it opens more than 5 s after %s', async (_cause, releaseLock) => {
    const scriptedUnit = await startUnitWithTag();
    const { unit, clock } = scriptedUnit;
    await releaseLock(scriptedUnit);
    clock.advanceTime(5_000);
    unit.openDoor();
    unit.closeDoor();
    expect(listEventTypes(unit)).not.toContain('unauthorised_entry');
    clock.advanceTime(1);
    unit.openDoor();
    expect(listEventTypes(unit)).toContain('unauthorised_entry');
  });

  it('raises unauthorised_entry after a denied tag', async () => {
    const { unit } = await startUnitWithTag();
    unit.presentTag('ED0BA996');
    unit.openDoor();
    expect(listEventTypes(unit)).toEqual(['tag_denied', 'unauthorised_entry']);
  });

  it('raises door_open_timeout once, after 60 s of standing open', async () => {
    const { unit, clock } = await startUnitWithTag();
    unit.setMode('offline');
    const eventCounts = [59_999, 60_000, 600_000].map((openDurationMs) => {
      unit.pressExitButton();
      unit.openDoor();
      clock.advanceTime(openDurationMs);
      unit.closeDoor();
      return unit.record.events.length;
    });
    expect(eventCounts).toEqual([0, 1, 2]);
    expect(listEventTypes(unit)).toEqual(['door_open_timeout', 'door_open_timeout']);
  });

  it('boots with the lock engaged, and times a door that is already open', async () => {
    const { unit, clock } = await startUnitWithTag();
    unit.pressExitButton();
    unit.openDoor();
    unit.reboot();
    expect(unit.getState()).toMatchObject({ isLockReleased: false, doorState: 'open', uids: [KNOWN_UID] });
    clock.advanceTime(60_000);
    expect(listEventTypes(unit)).toEqual(['door_open_timeout']);
  });
});
