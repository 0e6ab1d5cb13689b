import { type DoorState, UNIT_OFFLINE_AFTER_MS } from '@foyerkey/protocol';
import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { type Clock, getTimestamp } from '../../clock';

/** Returns the oldest `lastSeenAt` of a unit that is online. */
export function getOnlineThreshold(clock: Clock): string {
  return getTimestamp(clock, -UNIT_OFFLINE_AFTER_MS);
}

export function isUnitOnline(onlineThreshold: string | SQLWrapper): SQL<boolean> {
  return sql`coalesce(unit_presence.last_seen_at >= ${onlineThreshold}, false)`;
}

/** The `online` and `doorState` of a `unit_presence` row. */
export function selectUnitStatus(onlineThreshold: string | SQLWrapper): {
  online: SQL<boolean>;
  doorState: SQL<DoorState>;
} {
  const online = isUnitOnline(onlineThreshold);
  return { online, doorState: sql`case when ${online} then unit_presence.door_state else 'unknown' end` };
}
