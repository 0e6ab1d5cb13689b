import { createHash } from 'node:crypto';
import type { CommandResultFrame, EventFrame } from '@foyerkey/protocol';

/** A frame that the unit resends until the server acknowledges it. */
export type Report = CommandResultFrame | EventFrame;

export interface StorageSnapshot {
  uids: string[];
  reports: Report[];
  commandIds: string[];
}

const MAX_COMMAND_ID_COUNT = 1_024;

export function getReportId(report: Report): string {
  return report.type === 'event' ? report.eventId : report.commandId;
}

/** What a unit keeps across a reboot. This base class holds it in memory. */
export class UnitStorage {
  #uids: Set<string>;
  readonly #reports: Map<string, Report>;
  #commandIds: string[];

  constructor({ uids = [], reports = [], commandIds = [] }: Partial<StorageSnapshot> = {}) {
    this.#uids = new Set(uids);
    this.#reports = new Map(reports.map((report) => [getReportId(report), report]));
    this.#commandIds = commandIds;
  }

  /** Returns the UIDs in ascending order. */
  listUids(): string[] {
    return [...this.#uids].sort();
  }

  getTagListHash(): string {
    return createHash('sha256').update(this.listUids().join('\n')).digest('hex');
  }

  hasUid(uid: string): boolean {
    return this.#uids.has(uid);
  }

  replaceUids(uids: string[]): void {
    this.#uids = new Set(uids);
    this.persistChange();
  }

  /** Returns the unacknowledged reports, oldest first. */
  listReports(): Report[] {
    return [...this.#reports.values()];
  }

  countReports(): number {
    return this.#reports.size;
  }

  /** Appends `report`, or replaces the stored report with the same id. */
  saveReport(report: Report): void {
    this.#reports.set(getReportId(report), report);
    this.persistChange();
  }

  deleteReport(reportId: string): void {
    if (this.#reports.delete(reportId)) this.persistChange();
  }

  /** Returns false when `commandId` was added before. */
  addCommandId(commandId: string): boolean {
    if (this.#commandIds.includes(commandId)) return false;
    this.#commandIds = [...this.#commandIds, commandId].slice(-MAX_COMMAND_ID_COUNT);
    this.persistChange();
    return true;
  }

  getSnapshot(): StorageSnapshot {
    return { uids: this.listUids(), reports: this.listReports(), commandIds: this.#commandIds };
  }

  /** Called after each change. A subclass returns once the change is durable. */
  protected persistChange(): void {}
}
