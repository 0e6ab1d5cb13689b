import {
  type Command,
  type CommandError,
  type CommandResultFrame,
  getTagUidError,
  maskTagUid,
  parseTagUid,
} from '@foyerkey/protocol';
import { sql } from 'drizzle-orm';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { defineStatement } from '../../database/prepared-statements';
import { COMMAND_COLUMNS, describeCommandEnd } from '../commands/command-queries';
import { isTagActive } from './tag-queries';

interface EnrolmentResult {
  commandId: string;
  unitId: string;
  uid: string | null;
  maskedUid: string | null;
  error: CommandError | null;
  now: string;
}

const storeEnrolmentResult = defineStatement<EnrolmentResult, Command>(
  'store_enrolment_result',
  ({ commandId, unitId, uid, maskedUid, error, now }) => sql`
    update commands set has_result = true, completed_at = ${now}, error = failure, masked_uid = ${maskedUid},
      status = case when failure is null then 'done'::command_status else 'failed' end,
      tag_uid = case when failure is null then ${uid} end
    from (
      select coalesce(${error}, (select 'tag_already_added' from tags where unit_id = ${unitId} and uid = ${uid} and ${isTagActive}))
    ) as outcome (failure)
    where id = ${commandId} and unit_id = ${unitId} and kind = 'enrol_tag' and status = 'sent' and expires_at > ${now}
    returning ${COMMAND_COLUMNS}`,
);

/** A unit's own error text is not passed on, since it could quote the UID. */
function getUnitError(error: string | undefined): CommandError {
  const knownErrors = ['tag_already_added', 'tag_uid_random', 'tag_uid_unsupported'] as const;
  return knownErrors.find((knownError) => knownError === error) ?? 'unit_error';
}

/** Returns false when the frame is not the result of an enrolment that is still active on this unit. */
export async function completeEnrolment(
  { database, bus, clock }: Context,
  unitId: string,
  frame: CommandResultFrame,
): Promise<boolean> {
  const uid = parseTagUid(frame.uid ?? '');
  const [command] = await storeEnrolmentResult(database, {
    commandId: frame.commandId,
    unitId,
    uid,
    maskedUid: uid && maskTagUid(uid),
    error: frame.status === 'done' ? getTagUidError(uid) : getUnitError(frame.error),
    now: getTimestamp(clock),
  });
  if (command) bus.publish(...describeCommandEnd(command));
  return command !== undefined;
}
