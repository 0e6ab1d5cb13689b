import type { Command } from '@foyerkey/protocol';
import { sql } from 'drizzle-orm';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { defineStatement } from '../../database/prepared-statements';
import { type ConnectionId, isCurrentConnection } from '../units/unit-connections';
import { COMMAND_COLUMNS, describeCommandEnd, selectCommandAccess } from './command-queries';

const isPermitted = sql`(${selectCommandAccess(sql`commands.unit_id`, sql`commands.requested_by`, sql`commands.kind`)} is true)`;

const claimQueuedCommands = defineStatement<ConnectionId & { now: string }, Command>(
  'claim_queued_commands',
  ({ unitId, connectionNumber, now }) => sql`
    update commands set (status, sent_at, error, completed_at) = (
      select case when failure is null then 'sent'::command_status else 'failed' end,
        case when failure is null then ${now}::timestamptz end, failure, case when failure is not null then ${now}::timestamptz end
      from (
        select case
          when not ${isPermitted} then 'forbidden'
          -- An insert that was delayed past notAfter can commit after its process has stopped waiting for it.
          when ${now}::timestamptz - (clock_timestamp() - stored_at) > not_after then 'request_expired'
        end
      ) as outcome (failure)
    )
    where unit_id = ${unitId} and status = 'queued' and expires_at > ${now} and ${isCurrentConnection(unitId, connectionNumber)}
    returning ${COMMAND_COLUMNS}`,
);

/** Commits the unit's queued commands as `sent`, and only then hands them to its connection on this process. */
export async function dispatchQueuedCommands(
  { database, bus, clock }: Context,
  connectionId: ConnectionId,
): Promise<void> {
  for (const command of await claimQueuedCommands(database, { ...connectionId, now: getTimestamp(clock) })) {
    if (command.status === 'sent') bus.publishLocally({ type: 'command_sent', command });
    else bus.publish(...describeCommandEnd(command));
  }
}

const selectUndelivered = defineStatement<{ enrolmentIds: string[] }, Pick<Command, 'id' | 'unitId' | 'status'>>(
  'select_undelivered_commands',
  ({ enrolmentIds }) => sql`
    select id, unit_id as "unitId", status from commands where status = 'queued'
    union all select id, unit_id, status from commands where id = any(${enrolmentIds}::uuid[]) and error = 'cancelled'`,
);

/** Repeats, from the table, the messages for queued commands and for cancellations among `enrolmentIds`. */
export async function republishCommands({ database, bus }: Context, enrolmentIds: string[]): Promise<void> {
  for (const { id, unitId, status } of await selectUndelivered(database, { enrolmentIds })) {
    bus.publishLocally(
      status === 'queued' ? { type: 'command_queued', unitId } : { type: 'enrolment_cancelled', unitId, commandId: id },
    );
  }
}
