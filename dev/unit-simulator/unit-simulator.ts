import { parseTagUid } from '@foyerkey/protocol';
import { type Clock, systemClock } from '@foyerkey/server/clock';
import { waitUntil } from '../wait-until';
import type { LinkSettings } from './server-link';
import { UnitClock } from './unit-clock';
import { type FirmwareState, type UnitEnvironment, UnitFirmware, type UnitMode } from './unit-firmware';
import { createUnitRecord, type UnitRecord } from './unit-record';
import { UnitStorage } from './unit-storage';

export interface UnitSimulatorOptions extends LinkSettings {
  clock?: Clock;
  storage?: UnitStorage;
}

export interface UnitState extends UnitEnvironment, FirmwareState {
  /** In ascending order. */
  uids: string[];
  pendingReportCount: number;
}

const STOPPED_STATE: FirmwareState = { isConnected: false, isLockReleased: false, isEnrolling: false };

/** A door unit with its reader, lock, door sensor and exit button. */
export class UnitSimulator {
  readonly record: UnitRecord = createUnitRecord();
  readonly storage: UnitStorage;
  readonly #settings: LinkSettings;
  readonly #clock: Clock;
  readonly #environment: UnitEnvironment = { mode: 'online', doorState: 'closed' };
  #firmware: UnitFirmware | null = null;
  #heldUid: string | null = null;

  constructor({ clock = systemClock, storage = new UnitStorage(), ...settings }: UnitSimulatorOptions) {
    this.storage = storage;
    this.#settings = settings;
    this.#clock = clock;
  }

  /** Boots the unit, unless it is running. */
  start(): void {
    if (this.#firmware) return;
    const context = { clock: new UnitClock(this.#clock), storage: this.storage, record: this.record };
    this.#firmware = new UnitFirmware(this.#settings, context, this.#environment);
    this.#firmware.start();
  }

  /** Cuts the power. `storage` and `record` remain. */
  stop(): void {
    this.#firmware?.stop();
    this.#firmware = null;
  }

  reboot(): void {
    this.stop();
    this.start();
  }

  getState(): UnitState {
    return {
      ...this.#environment,
      ...this.#getFirmwareState(),
      uids: this.storage.listUids(),
      pendingReportCount: this.storage.countReports(),
    };
  }

  waitUntilConnected(): Promise<void> {
    return this.#waitUntil('is connected', () => this.#getFirmwareState().isConnected);
  }

  waitUntilEnrolling(): Promise<void> {
    return this.#waitUntil('is enrolling', () => this.#getFirmwareState().isEnrolling);
  }

  /** Resolves once the server has answered every event and result. */
  waitUntilAcknowledged(): Promise<void> {
    return this.#waitUntil('has no pending report', () => this.storage.countReports() === 0);
  }

  /** Any mode but `offline` connects at once, without waiting for a backoff. */
  setMode(mode: UnitMode): void {
    this.#environment.mode = mode;
    this.#firmware?.handleModeChange();
  }

  /** Holds a tag at the reader and withdraws it. */
  presentTag(uidText: string): void {
    this.holdTag(uidText);
    this.withdrawTag();
  }

  /** Leaves a tag on the reader. Until `withdrawTag`, the same UID is not read again. */
  holdTag(uidText: string): void {
    const uid = parseTagUid(uidText);
    if (uid === null) throw new Error(`uid must be hexadecimal, received "${uidText}"`);
    if (uid !== this.#heldUid) this.#getFirmware().handleTagRead(uid);
    this.#heldUid = uid;
  }

  withdrawTag(): void {
    this.#heldUid = null;
  }

  /** Opens the door, by force if the lock is not released. */
  openDoor(): void {
    this.#setDoorState('open');
  }

  closeDoor(): void {
    this.#setDoorState('closed');
  }

  pressExitButton(): void {
    this.#getFirmware().handleExitButton();
  }

  /** Raises `unauthorised_entry` whatever the state of the lock and the door. */
  raiseAlert(): void {
    this.#getFirmware().raiseAlert();
  }

  #setDoorState(doorState: UnitEnvironment['doorState']): void {
    if (doorState === this.#environment.doorState) return;
    this.#environment.doorState = doorState;
    this.#firmware?.handleDoorChange();
  }

  #getFirmware(): UnitFirmware {
    if (!this.#firmware) throw new Error(`Unit ${this.#settings.serial} is not running; call start() first`);
    return this.#firmware;
  }

  #getFirmwareState(): FirmwareState {
    return this.#firmware?.getState() ?? STOPPED_STATE;
  }

  #waitUntil(description: string, isSatisfied: () => boolean): Promise<void> {
    return waitUntil(`unit ${this.#settings.serial} ${description}`, isSatisfied);
  }
}
