import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { FakePushSender } from '../../server/fake-push-sender';
import { startScriptedUnit } from '../scripted-server';
import { UnitStorage } from '../unit-storage';
import { createControlPageApp } from './control-page-app';

async function startPage() {
  const { unit } = await startScriptedUnit(new UnitStorage({ uids: ['ED0BA996'] }));
  const pushSender = new FakePushSender();
  const units = [
    { name: 'Unit', serial: 'AAAA', qrPayload: 'DOORUNIT:AAAA:BBBB', linkCode: 'AAAA-BBBB', simulator: unit },
  ];
  const app = createControlPageApp({ appUrl: 'http://localhost:8081', units, pushSender });
  const getPage = async () => (await app.request('/')).text();
  const postAction = (name, fields = {}, origin = 'http://localhost') =>
    app.request(`/units/AAAA/${name}`, { method: 'POST', headers: { origin }, body: new URLSearchParams(fields) });
  return { unit, pushSender, getPage, postAction };
}

describe('the control page', () => {
  it.each([
    [[], /Connected.*Locked.*Door closed.*AAAA-BBBB.*ED0BA996/s],
    [['press-exit-button', 'open-door'], /Lock released.*Door open.*None since/s],
    [['open-door', 'close-door'], /Door closed.*Unauthorised entry/s],
    [['press-exit-button', 'reboot'], /Locked/],
    [['set-offline', 'open-door'], /Not connected.*aria-pressed="true">Offline.*1 to deliver/s],
    [['set-silent'], /aria-pressed="true">Silent/],
    [['set-silent', 'set-online'], /aria-pressed="true">Online/],
  ])('shows the state after %j', async (actionNames, expectedPattern) => {
    const { getPage, postAction } = await startPage();
    for (const name of actionNames) await postAction(name);
    expect(await getPage()).toMatch(expectedPattern);
  });

  it('presents a UID as typed, and refuses one that is not whole bytes of hex', async () => {
    const { unit, postAction } = await startPage();
    for (const uid of ['', 'fob', 'ED0BA99', 'AB'.repeat(11)]) {
      expect((await postAction('present-tag', { uid })).status).toBe(400);
    }
    await postAction('present-tag', { uid: ' ed:0b:a9:96' });
    expect(unit.record.events).toMatchObject([{ eventType: 'tag_open', uid: 'ED0BA996' }]);
  });

  it('lists each push as text', async () => {
    const { pushSender, getPage } = await startPage();
    const data = { type: 'unauthorised_entry', unitId: randomUUID() };
    await pushSender.send('<i>token', { platform: 'ios', title: '<b>title', message: '<img>message', data });
    expect(await getPage()).toMatch(/1 sent.*&lt;b&gt;title.*&lt;img&gt;message.*&lt;i&gt;token/s);
  });

  it('refuses a post from another origin', async () => {
    const { unit, postAction } = await startPage();
    expect((await postAction('open-door', {}, 'https://example.com')).status).toBe(403);
    expect(unit.getState().doorState).toBe('closed');
  });
});
