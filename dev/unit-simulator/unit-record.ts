import type { CommandFrame, EventFrame } from '@foyerkey/protocol';

export interface RecordTime {
  uptimeMs: number;
  /** The injected clock's wall time, which the firmware never uses for a decision. */
  timeMs: number;
}

export type CommandOutcome = 'executed' | 'duplicate' | 'past_deadline' | 'ignored';
export type ReceivedCommand = CommandFrame & RecordTime & { outcome: CommandOutcome };

export type ReleaseCause =
  { cause: 'command'; commandId: string } | { cause: 'tag'; uid: string } | { cause: 'exit_button' };
export type LockRelease = ReleaseCause & RecordTime;

/** All that a simulated unit did, oldest first and across reboots, for tests to compare with the server's data. */
export interface UnitRecord {
  commands: ReceivedCommand[];
  lockReleases: LockRelease[];
  events: EventFrame[];
  acknowledgedReportIds: Set<string>;
  /** The `message` of each `invalid_frame` error. */
  errorMessages: string[];
}

export function createUnitRecord(): UnitRecord {
  return { commands: [], lockReleases: [], events: [], acknowledgedReportIds: new Set(), errorMessages: [] };
}
