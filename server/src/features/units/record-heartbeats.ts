import { type DoorState, UNIT_OFFLINE_AFTER_MS } from '@foyerkey/protocol';
import { sql } from 'drizzle-orm';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { createInvalidations } from '../../database/message-bus';
import { defineStatement } from '../../database/prepared-statements';
import { formatInterval } from '../../database/sql-fragments';
import { createBatcher } from '../../runtime/batcher';
import type { ConnectionId } from './unit-connections';
import { isUnitOnline } from './unit-status';

export interface Heartbeat extends ConnectionId {
  doorState: DoorState;
  firmwareVersion: string;
}

export interface TagListState {
  tagListHash: string;
  isTagListSynced: boolean;
}

/** What the unit must be told, read by the heartbeat's own statement so that a reconnecting fleet needs no other query. */
interface PendingWork extends TagListState {
  hasQueuedCommand: boolean;
  /** A cancelled enrolment whose deadline has not passed. */
  cancelledEnrolmentId: string | null;
}

/** Resolves after the commit; with undefined when the heartbeat's connection has been replaced. */
export type HeartbeatRecorder = (heartbeat: Heartbeat) => Promise<PendingWork | undefined>;

interface StoredHeartbeat extends ConnectionId, PendingWork {
  hasStatusChanged: boolean;
  hasOutageEnded: boolean;
}

const HEARTBEAT_BATCH_INTERVAL_MS = 25;

const storeHeartbeats = defineStatement<{ heartbeats: string; now: string }, StoredHeartbeat>(
  'store_heartbeats',
  ({ heartbeats, now }) => sql`
    with accepted as (
      select heartbeat.*, unit_presence.last_seen_at, unit_presence.is_outage_logged as "hasOutageEnded",
        not ${isUnitOnline(now)} or unit_presence.door_state <> heartbeat."doorState" as "hasStatusChanged"
      from json_to_recordset(${heartbeats})
        as heartbeat ("unitId" uuid, "connectionNumber" int, "doorState" door_state, "firmwareVersion" text)
      cross join lateral (
        select * from unit_presence
        where unit_id = heartbeat."unitId" and connection_number = heartbeat."connectionNumber" for update
      ) as unit_presence
    ), updated as (
      update unit_presence
      set last_seen_at = ${now}, door_state = "doorState", firmware_version = "firmwareVersion", is_outage_logged = false
      from accepted where unit_id = "unitId" and unit_id = any(array(select "unitId" from accepted))
    ), logged as (
      -- greatest() keeps unit_online after its unit_offline when the two are logged concurrently.
      insert into events (unit_id, type, occurred_at)
      select "unitId", 'unit_online', greatest(${now}, last_seen_at + ${formatInterval(UNIT_OFFLINE_AFTER_MS)})
      from accepted where "hasOutageEnded"
    )
    select "unitId", "connectionNumber", "hasStatusChanged", "hasOutageEnded",
      tag_list_hash as "tagListHash", is_tag_list_synced as "isTagListSynced",
      (select count(*) > 0 from commands where unit_id = "unitId" and status = 'queued') as "hasQueuedCommand",
      (select id from commands where unit_id = "unitId" and error = 'cancelled' and sent_at is not null
        and expires_at > ${now} order by expires_at desc limit 1) as "cancelledEnrolmentId"
    from accepted cross join lateral (select * from door_units where id = "unitId" limit 1) as door_units`,
);

function getConnectionKey({ unitId, connectionNumber }: ConnectionId): string {
  return `${unitId}:${connectionNumber}`;
}

export function createHeartbeatRecorder({ database, bus, clock }: Context): HeartbeatRecorder {
  const submitHeartbeat = createBatcher(HEARTBEAT_BATCH_INTERVAL_MS, async (batch: Heartbeat[]) => {
    const latestHeartbeats = [...new Map(batch.map((heartbeat) => [getConnectionKey(heartbeat), heartbeat])).values()];
    const rows = await storeHeartbeats(database, {
      // Rows are locked in this order, which must be the same in every statement that locks several.
      heartbeats: JSON.stringify(latestHeartbeats.sort((left, right) => (left.unitId < right.unitId ? -1 : 1))),
      now: getTimestamp(clock),
    });
    for (const { unitId, hasStatusChanged, hasOutageEnded } of rows) {
      if (hasStatusChanged) bus.publish(...createInvalidations(unitId, ['me']));
      if (hasOutageEnded) bus.publish(...createInvalidations(unitId, ['events']));
    }
    return new Map(rows.map((row) => [getConnectionKey(row), row]));
  });

  return async (heartbeat) => (await submitHeartbeat(heartbeat)).get(getConnectionKey(heartbeat));
}
