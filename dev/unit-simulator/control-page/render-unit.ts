import { type EventFrame, isAlertType, type UnitEventType } from '@foyerkey/protocol';
import { html, raw } from 'hono/html';
import QRCode from 'qrcode';
import type { UnitMode } from '../unit-firmware';
import type { UnitSimulator, UnitState } from '../unit-simulator';
import { type Html, type LogEntry, renderLog } from './render-log';
import { UNIT_ACTIONS, type UnitAction, type UnitActionName } from './unit-actions';

export interface ControlledUnit {
  name: string;
  serial: string;
  qrPayload: string;
  linkCode: string;
  simulator: UnitSimulator;
}

const VISIBLE_EVENT_COUNT = 5;

const MODE_HINTS: Record<UnitMode, string> = {
  online: 'Runs the commands that the server sends.',
  offline: 'Tags still work and events wait. The app shows it offline after 60 s.',
  silent: 'Sends heartbeats but ignores commands, so an open times out.',
};

const EVENT_TITLES: Record<UnitEventType, string> = {
  tag_open: 'Opened by tag',
  tag_denied: 'Tag denied',
  unauthorised_entry: 'Unauthorised entry',
  door_open_timeout: 'Door left open',
};

function createLogEntry({ eventType, uid, occurredAt }: EventFrame): LogEntry {
  const timeMs = occurredAt ? Date.parse(occurredAt) : null;
  return { title: EVENT_TITLES[eventType], details: uid ? [uid] : [], timeMs, isAlert: isAlertType(eventType) };
}

function renderButtons(path: string, state: UnitState, names: UnitActionName[]): Html[] {
  return names.map((name) => {
    const { label, isSelected }: UnitAction = UNIT_ACTIONS[name];
    const pressedAttribute = isSelected && html`aria-pressed="${String(isSelected(state))}"`;
    return html`<button type="button" hx-post="${path}/${name}" hx-swap="none" ${pressedAttribute}>${label}</button>`;
  });
}

function renderDoor({ doorState, isLockReleased }: UnitState): Html {
  return html`<figure class="door ${doorState} ${isLockReleased ? 'released' : ''}">
    <svg viewBox="0 0 160 160" aria-hidden="true">
      <path class="doorway" d="M34 150V58a46 46 0 0 1 92 0v92z" />
      <g class="leaf">
        <path d="M40 150V58a40 40 0 0 1 80 0v92z" />
        <path class="keyhole" d="M75.5 88a11 11 0 1 1 9 0l4.5 22H71z" />
      </g>
      <path class="floor" d="M14 150h132" />
    </svg>
    <figcaption aria-live="polite">
      <span class="pill ${isLockReleased ? 'success' : ''}">${isLockReleased ? 'Lock released' : 'Locked'}</span>
      <span class="pill ${doorState === 'open' ? 'attention' : ''}">Door ${doorState}</span>
    </figcaption>
  </figure>`;
}

function renderReader(path: string, { isEnrolling, uids }: UnitState): Html {
  // The ids make the page replace a tag's button instead of morphing it into another tag's.
  const tagButtons = uids.map(
    (uid) =>
      html`<button type="button" class="code" id="${path}/${uid}" name="uid" value="${uid}"
        hx-post="${path}/present-tag" hx-swap="none">${uid}</button>`,
  );
  return html`<section>
    <h3>Reader <span role="status">${isEnrolling && html`<span class="pill attention">Waiting for a tag to enrol</span>`}</span></h3>
    <form hx-post="${path}/present-tag" hx-target="find output" hx-swap="textContent" hx-morph-skip>
      <label>Tag UID <input class="code" name="uid" value="04A1B2C3" autocomplete="off" spellcheck="false" /></label>
      <button type="submit" class="primary">Present tag</button>
      <output></output>
    </form>
    <p class="hint">${uids.length === 0 ? 'No tags are stored on the unit.' : 'Stored on the unit. Click one to present it.'}</p>
    <div class="buttons tags">${tagButtons}</div>
  </section>`;
}

export async function renderUnit({
  name,
  serial,
  qrPayload,
  linkCode,
  simulator,
}: ControlledUnit): Promise<Awaited<Html>> {
  const state = simulator.getState();
  const path = `/units/${serial}`;
  const qrCodeSvg = await QRCode.toString(qrPayload, { type: 'svg' });
  const entries = simulator.record.events.slice(-VISIBLE_EVENT_COUNT).map(createLogEntry);
  return html`<article id="${path}" class="card" aria-label="${name}">
    <header>
      <div><h2>${name}</h2><p class="hint">Serial ${serial}</p></div>
      <span class="pill ${state.isConnected ? 'success' : 'failure'}">${state.isConnected ? 'Connected' : 'Not connected'}</span>
    </header>
    <div class="figures">
      ${renderDoor(state)}
      <figure>
        <div class="qr-code" role="img" aria-label="QR code">${raw(qrCodeSvg)}</div>
        <figcaption class="code link-code" title="Link code">${linkCode}</figcaption>
      </figure>
    </div>
    <section>
      <h3>Door</h3>
      <div class="buttons">${renderButtons(path, state, ['open-door', 'close-door', 'press-exit-button'])}</div>
      <p class="hint">Opening it while it is locked raises an alert.</p>
    </section>
    ${renderReader(path, state)}
    <section>
      <h3>Connection</h3>
      <div class="buttons">
        <div class="switch" role="group" aria-label="Mode">
          ${renderButtons(path, state, ['set-online', 'set-offline', 'set-silent'])}
        </div>
        ${renderButtons(path, state, ['reboot'])}
      </div>
      <p class="hint">${MODE_HINTS[state.mode]}</p>
    </section>
    <section>
      <h3>Latest events ${state.pendingReportCount > 0 && html`<span class="pill attention">${state.pendingReportCount} to deliver</span>`}</h3>
      ${renderLog('Latest events', entries, 'None since the simulator started.')}
    </section>
  </article>`;
}
