import { UNIT_OFFLINE_AFTER_MS } from '@foyerkey/protocol';
import { sql } from 'drizzle-orm';
import { type Clock, getTimestamp, systemClock } from '../../clock';
import { type Context, runTransaction } from '../../context';
import { createInvalidations } from '../../database/message-bus';
import { defineStatement } from '../../database/prepared-statements';
import { formatInterval } from '../../database/sql-fragments';
import { raiseAlert } from '../alerts/raise-alert';
import { recordEvents } from '../events/record-events';
import { isUnitOnline } from './unit-status';

/** A longer gap between successful checks is downtime of this process or of its database. */
const MAX_CHECK_GAP_MS = 10_000;
const OUTAGE_BATCH_SIZE = 50;

interface OutageQuery {
  now: string;
  limit: number;
}

const markOutages = defineStatement<OutageQuery, { unitId: string; occurredAt: string }>(
  'mark_outages',
  ({ now, limit }) => sql`
    update unit_presence set is_outage_logged = true
    where unit_id = any(array(
      select unit_id from unit_presence
      where not is_outage_logged and last_seen_at is not null and not ${isUnitOnline(now)}
      limit ${limit} for update skip locked
    ))
    returning unit_id as "unitId", last_seen_at + ${formatInterval(UNIT_OFFLINE_AFTER_MS)} as "occurredAt"`,
);

/** Logs one `unit_offline` per outage. After its own downtime it first gives units 60 s to reconnect. */
export class OutageMonitor {
  #lastSuccessAtMs: number;
  #availableSinceMs: number;

  /** `scheduleClock` is the clock by which logOutages is called. */
  constructor(
    private readonly context: Context,
    private readonly scheduleClock: Clock = systemClock,
  ) {
    this.#lastSuccessAtMs = scheduleClock.getMonotonicMs();
    this.#availableSinceMs = context.clock.getMonotonicMs();
  }

  async logOutages(): Promise<void> {
    while ((await this.#logOutageBatch()) === OUTAGE_BATCH_SIZE);
  }

  async #logOutageBatch(): Promise<number> {
    const { clock } = this.context;
    if (this.scheduleClock.getMonotonicMs() - this.#lastSuccessAtMs > MAX_CHECK_GAP_MS)
      this.#availableSinceMs = clock.getMonotonicMs();
    // During the grace period the statement still runs, to detect further downtime.
    const limit = clock.getMonotonicMs() - this.#availableSinceMs < UNIT_OFFLINE_AFTER_MS ? 0 : OUTAGE_BATCH_SIZE;
    const now = getTimestamp(clock);
    const outageCount = await runTransaction(this.context, async (context) => {
      const outages = await markOutages(context.transaction, { now, limit });
      const alerts = await recordEvents(
        context,
        outages.map((outage) => ({ ...outage, type: 'unit_offline' })),
      );
      for (const alert of alerts) {
        await raiseAlert(context, alert);
        context.publishAfterCommit(...createInvalidations(alert.unitId, ['me']));
      }
      return outages.length;
    });
    this.#lastSuccessAtMs = this.scheduleClock.getMonotonicMs();
    return outageCount;
  }
}
