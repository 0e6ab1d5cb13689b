import {
  type DoorEvent,
  EVENT_FILTERS,
  EVENT_PAGE_SIZE,
  type EventFilter,
  type EventPage,
  parseJson,
} from '@foyerkey/protocol';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../../api-error';
import type { Executor } from '../../database/database';
import { defineStatement, type PreparedStatement } from '../../database/prepared-statements';
import { matchEventFilter } from '../../database/schema';
import { EVENT_COLUMNS, isInHistory } from './event-queries';

/** A point in History's order. */
export interface EventPosition {
  occurredAt: string;
  sequence: number;
}

interface EventRange extends EventPosition {
  unitId: string;
}

type EventRow = DoorEvent & EventPosition;

const PRECEDING_EVENT_COUNT = 5;
const END_OF_HISTORY: EventPosition = { occurredAt: 'infinity', sequence: 0 };
const cursorSchema = z.tuple([z.int().min(0).max(Date.UTC(9999, 0)), z.int().min(0)]);

function encodeCursor({ occurredAt, sequence }: EventPosition): string {
  return Buffer.from(JSON.stringify([Date.parse(occurredAt), sequence])).toString('base64url');
}

function decodeCursor(cursor: string): EventPosition {
  const { data } = cursorSchema.safeParse(parseJson(Buffer.from(cursor, 'base64url').toString()));
  if (!data) throw new ApiError('validation_failed', 'cursor must be the nextCursor of an earlier page');
  return { occurredAt: new Date(data[0]).toISOString(), sequence: data[1] };
}

/**
 * Selects the `limit` events before a position, newest first. The limit is a subquery because, given a constant above
 * its estimate for an average unit, the planner sorts all of a unit's events instead of following the index.
 */
function defineRangeStatement(filter: EventFilter, limit: number): PreparedStatement<EventRange, EventRow[]> {
  return defineStatement(
    `select_events_${filter}_${limit}`,
    ({ unitId, occurredAt, sequence }) => sql`
      select ${EVENT_COLUMNS}, events.sequence::float8 from events
      where ${isInHistory(unitId)} and ${matchEventFilter(filter)}
        and (events.occurred_at, events.sequence) < (${occurredAt}, ${sequence})
      order by events.occurred_at desc, events.sequence desc limit (select ${sql.raw(String(limit))})`,
  );
}

// The extra row shows whether another page exists.
const selectPageByFilter = Object.fromEntries(
  EVENT_FILTERS.map((filter) => [filter, defineRangeStatement(filter, EVENT_PAGE_SIZE + 1)]),
) as Record<EventFilter, PreparedStatement<EventRange, EventRow[]>>;
const selectPrecedingEvents = defineRangeStatement('all', PRECEDING_EVENT_COUNT);
const selectLastEvent = defineRangeStatement('all', 1);

function omitSequence({ sequence, ...event }: EventRow): DoorEvent {
  return event;
}

export async function listEvents(
  executor: Executor,
  unitId: string,
  filter: EventFilter,
  cursor?: string,
): Promise<EventPage> {
  const rows = await selectPageByFilter[filter](executor, {
    unitId,
    ...(cursor ? decodeCursor(cursor) : END_OF_HISTORY),
  });
  const lastRow = rows.length > EVENT_PAGE_SIZE ? rows[EVENT_PAGE_SIZE - 1] : undefined;
  return {
    events: rows.slice(0, EVENT_PAGE_SIZE).map(omitSequence),
    nextCursor: lastRow ? encodeCursor(lastRow) : null,
  };
}

export async function listPrecedingEvents(executor: Executor, range: EventRange): Promise<DoorEvent[]> {
  return (await selectPrecedingEvents(executor, range)).map(omitSequence);
}

export async function findLastEvent(executor: Executor, unitId: string): Promise<DoorEvent | null> {
  const [row] = await selectLastEvent(executor, { unitId, ...END_OF_HISTORY });
  return row ? omitSequence(row) : null;
}
