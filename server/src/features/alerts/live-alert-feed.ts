import { type DoorEvent, isAlertType, MINUTE_MS } from '@foyerkey/protocol';
import { sql } from 'drizzle-orm';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { defineStatement } from '../../database/prepared-statements';
import { findEvent } from '../events/event-queries';
import { getPushAudience, type PushAudience, selectAudienceSessions } from './push-audience';

export interface LiveAlert {
  event: DoorEvent;
  /** The sessions that would get the push. */
  sessionIds: string[];
  raisedAtMs: number;
}

/** An older alert is no longer live. Home shows it until somebody acknowledges it. */
const CATCH_UP_WINDOW_MS = 2 * MINUTE_MS;

const selectAlertSessions = defineStatement<PushAudience, { id: string }>(
  'select_alert_sessions',
  (audience) => sql`select id from ${selectAudienceSessions(audience)} as recipients`,
);

const selectRaisedAlerts = defineStatement<{ since: string }, { eventId: string; raisedAt: string }>(
  'select_raised_alerts',
  ({ since }) => sql`
    select event_id as "eventId", opened_at as "raisedAt" from push_windows
    where opened_at >= ${since} and event_id is not null`,
);

/** Emits each unmerged alert once on this process, whether it comes over the bus or is found in the tables. */
export class LiveAlertFeed {
  readonly #emitTimeByEventId = new Map<string, number>();

  constructor(
    private readonly context: Context,
    private readonly onAlert: (alert: LiveAlert) => void,
  ) {
    context.bus.subscribe('alert_raised', ({ eventId }) => this.#emitAlert(eventId, context.clock.getTimeMs()));
  }

  async catchUpAlerts(): Promise<void> {
    const { database, clock } = this.context;
    for (const [eventId, emittedAtMs] of this.#emitTimeByEventId) {
      if (clock.getTimeMs() - emittedAtMs > 2 * CATCH_UP_WINDOW_MS) this.#emitTimeByEventId.delete(eventId);
    }
    const alerts = await selectRaisedAlerts(database, { since: getTimestamp(clock, -CATCH_UP_WINDOW_MS) });
    for (const { eventId, raisedAt } of alerts) {
      if (!this.#emitTimeByEventId.has(eventId)) await this.#emitAlert(eventId, Date.parse(raisedAt));
    }
  }

  async #emitAlert(eventId: string, raisedAtMs: number): Promise<void> {
    const { database, clock } = this.context;
    const event = await findEvent(database, eventId);
    if (!event || !isAlertType(event.type)) return;
    const sessions = await selectAlertSessions(database, getPushAudience(clock, event.unitId, event.type));
    if (this.#emitTimeByEventId.has(eventId)) return;
    this.#emitTimeByEventId.set(eventId, clock.getTimeMs());
    this.onAlert({ event, sessionIds: sessions.map(({ id }) => id), raisedAtMs });
  }
}
