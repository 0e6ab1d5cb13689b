import type { UnitClock } from './unit-clock';
import type { UnitRecord } from './unit-record';
import type { UnitStorage } from './unit-storage';

/** What the parts of the firmware share. */
export interface UnitContext {
  clock: UnitClock;
  storage: UnitStorage;
  record: UnitRecord;
}
