import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../database/database';
import { defineStatement } from '../../database/prepared-statements';
import { createBatcher } from '../../runtime/batcher';
import { hashSecret } from '../../secrets';

/** Identifies one connection of a unit across all server processes. */
export interface ConnectionId {
  unitId: string;
  connectionNumber: number;
}

export interface ConnectionState extends ConnectionId {
  isTagListSynced: boolean;
}

export type UnitAuthenticator = (serial: string, unitKey: string) => Promise<ConnectionId | undefined>;

interface UnitCredentials {
  serial: string;
  unitKeyHash: string;
}

const AUTHENTICATION_BATCH_INTERVAL_MS = 5;

/** True while no later connection has replaced this one. */
export function isCurrentConnection(unitId: string | SQLWrapper, connectionNumber: number | SQLWrapper): SQL {
  return sql`exists (select from unit_presence
    where unit_presence.unit_id = ${unitId} and unit_presence.connection_number = ${connectionNumber})`;
}

// Several connections of one unit in a batch get consecutive numbers, in order of arrival.
const numberConnections = defineStatement<
  { serials: string[]; unitKeyHashes: string[] },
  ConnectionId & { index: number }
>(
  'number_connections',
  ({ serials, unitKeyHashes }) => sql`
    with accepted as (
      select door_units.id as unit_id, request.position
      from unnest(${serials}::text[], ${unitKeyHashes}::text[]) with ordinality as request (serial, unit_key_hash, position)
      join door_units using (serial, unit_key_hash) for key share of door_units
    ), locked as (
      select unit_id from unit_presence where unit_id = any(array(select unit_id from accepted)) order by unit_id for update
    ), numbered as (
      update unit_presence
      set connection_number = connection_number + (select count(*) from accepted where accepted.unit_id = unit_presence.unit_id)
      where unit_id = any(array(select unit_id from locked))
      returning unit_id, connection_number
    )
    select position::int - 1 as index, unit_id as "unitId",
      (connection_number + 1 - row_number() over (partition by unit_id order by position desc))::int as "connectionNumber"
    from accepted join numbered using (unit_id)`,
);

/** Authenticates in batches, so that a whole fleet reconnecting occupies one database connection. */
export function createUnitAuthenticator({ database, bus }: Context): UnitAuthenticator {
  const submitCredentials = createBatcher(AUTHENTICATION_BATCH_INTERVAL_MS, async (batch: UnitCredentials[]) => {
    const rows = await numberConnections(database, {
      serials: batch.map(({ serial }) => serial),
      unitKeyHashes: batch.map(({ unitKeyHash }) => unitKeyHash),
    });
    return new Map(rows.map(({ index, ...connectionId }) => [batch[index], connectionId]));
  });

  return async (serial, unitKey) => {
    const credentials = { serial, unitKeyHash: hashSecret(unitKey) };
    const connectionId = (await submitCredentials(credentials)).get(credentials);
    if (connectionId) bus.publish({ type: 'connection_replaced', ...connectionId });
    return connectionId;
  };
}

const selectConnectionStates = defineStatement<{ unitIds: string[] }, ConnectionState>(
  'select_connection_states',
  ({ unitIds }) => sql`
    select unit_id as "unitId", connection_number as "connectionNumber", is_tag_list_synced as "isTagListSynced"
    from unit_presence join door_units on door_units.id = unit_presence.unit_id
    where unit_id = any(${unitIds}::uuid[])`,
);

export function listConnectionStates(database: Database, unitIds: string[]): Promise<ConnectionState[]> {
  return selectConnectionStates(database, { unitIds });
}
