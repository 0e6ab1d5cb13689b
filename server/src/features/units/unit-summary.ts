import { ALERT_TYPES, RESIDENT_ALERT_TYPES, type UnitSummary } from '@foyerkey/protocol';
import { sql } from 'drizzle-orm';
import { type Database, getOnlyRow } from '../../database/database';
import { defineStatement } from '../../database/prepared-statements';
import { findUnacknowledgedAlert } from '../alerts/acknowledge-alert';
import { findLastEvent } from '../events/list-events';
import { assertAccess, grantsAccess, selectAccess } from '../memberships/unit-access';
import { isTagActive } from '../tags/tag-queries';
import type { UnitCaller } from './lock-unit';

type UnitCounts = Omit<UnitSummary, 'lastEvent' | 'unacknowledgedAlert'>;

const selectUnitCounts = defineStatement<
  UnitCaller,
  UnitCounts & { hasAccess: boolean | null; isAdmin: boolean | null }
>(
  'select_unit_counts',
  ({ unitId, userId }) => sql`
    select ${selectAccess(unitId, userId, 'resident')} as "hasAccess", ${selectAccess(unitId, userId, 'admin')} as "isAdmin", *
    from (
      select count(*) filter (where ${grantsAccess('resident')})::int as "approvedMemberCount",
        count(*) filter (where status = 'pending')::int as "pendingRequestCount"
      from memberships where unit_id = ${unitId}
    ) as membership_counts, (
      select count(*) filter (where holder_user_id = ${userId})::int as "ownTagCount",
        count(*) filter (where needs_review)::int as "reviewTagCount"
      from tags where unit_id = ${unitId} and ${isTagActive}
    ) as tag_counts`,
);

export async function getUnitSummary(database: Database, caller: UnitCaller): Promise<UnitSummary> {
  const { hasAccess, isAdmin, ...counts } = getOnlyRow(await selectUnitCounts(database, caller));
  assertAccess(hasAccess);
  return {
    ...counts,
    ...(!isAdmin && { pendingRequestCount: 0, reviewTagCount: 0 }),
    lastEvent: await findLastEvent(database, caller.unitId),
    unacknowledgedAlert: await findUnacknowledgedAlert(
      database,
      caller.unitId,
      isAdmin ? ALERT_TYPES : RESIDENT_ALERT_TYPES,
    ),
  };
}
