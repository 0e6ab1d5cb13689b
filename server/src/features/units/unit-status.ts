import { type DoorState, UNIT_OFFLINE_AFTER_MS } from '@foyerkey/protocol';
import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { formatInterval } from '../../database/sql-fragments';

export function isUnitOnline(now: string | SQLWrapper): SQL<boolean> {
  return sql`coalesce(unit_presence.last_seen_at >= ${now}::timestamptz - ${formatInterval(UNIT_OFFLINE_AFTER_MS)}, false)`;
}

/** The `online` and `doorState` of a `unit_presence` row. */
export function selectUnitStatus(now: string | SQLWrapper): {
  online: SQL<boolean>;
  doorState: SQL<DoorState>;
} {
  const online = isUnitOnline(now);
  return { online, doorState: sql`case when ${online} then unit_presence.door_state else 'unknown' end` };
}
