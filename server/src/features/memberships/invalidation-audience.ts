import { APP_RESOURCES, type AppResource } from '@foyerkey/protocol';
import { sql } from 'drizzle-orm';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { createInvalidations, type Invalidation } from '../../database/message-bus';
import { defineStatement } from '../../database/prepared-statements';
import { isSessionActive } from '../accounts/sessions';
import { grantsAccess, type RequiredRole } from './unit-access';

export interface AddressedInvalidation extends Pick<Invalidation, 'unitId' | 'resource'> {
  sessionIds: string[];
}

const REQUIRED_ROLE_BY_RESOURCE: Record<AppResource, RequiredRole> = {
  me: 'resident',
  events: 'resident',
  commands: 'resident',
  members: 'admin',
  tags: 'admin',
};

const selectAudiences = defineStatement<{ changes: string; now: string }, AddressedInvalidation>(
  'select_invalidation_audiences',
  ({ changes, now }) => sql`
    select "unitId", resource, json_agg(distinct sessions.id) as "sessionIds"
    from json_to_recordset(${changes}) as change ("unitId" uuid, resource text, "userId" uuid, "requiredRole" text)
    join sessions on ${isSessionActive(now)} and sessions.user_id = any(case
      -- A change to a user's own membership is sent whatever its status, so that a removal reaches their app.
      when resource = 'me' and "userId" is not null then array["userId"]
      else array(
        select user_id from memberships
        where unit_id = "unitId" and ${grantsAccess(sql`"requiredRole"`)} and user_id = coalesce("userId", user_id)
      )
    end)
    group by "unitId", resource`,
);

/** Resolves the sessions that each invalidation concerns, by the memberships as they are now. */
export function addressInvalidations(
  { database, clock }: Context,
  invalidations: Invalidation[],
): Promise<AddressedInvalidation[]> {
  const changes = invalidations.map((change) => ({
    ...change,
    requiredRole: REQUIRED_ROLE_BY_RESOURCE[change.resource],
  }));
  return selectAudiences(database, { changes: JSON.stringify(changes), now: getTimestamp(clock) });
}

const selectUserUnits = defineStatement<{ userIds: string[] }, { unitId: string; userId: string }>(
  'select_user_units',
  ({ userIds }) =>
    sql`select unit_id as "unitId", user_id as "userId" from memberships where user_id = any(${userIds}::uuid[])`,
);

/** Returns an invalidation of every resource of each user's units. addressInvalidations drops those that a user may not see. */
export async function listUserInvalidations({ database }: Context, userIds: string[]): Promise<Invalidation[]> {
  const rows = await selectUserUnits(database, { userIds });
  return rows.flatMap(({ unitId, userId }) => createInvalidations(unitId, APP_RESOURCES, userId));
}
