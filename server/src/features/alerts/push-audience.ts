import { isAlertType, type PushType, RESIDENT_ALERT_TYPES } from '@foyerkey/protocol';
import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { type Clock, getTimestamp } from '../../clock';
import { isSessionActive } from '../accounts/sessions';
import { grantsAccess, type RequiredRole } from '../memberships/unit-access';

/** Describes who receives a push, and the matching frame on the app channel. */
export interface PushAudience {
  unitId: string;
  requiredRole: RequiredRole;
  /** The alert preference silences alerts, but not the requests and reviews that only the admin can act on. */
  needsAlertsEnabled: boolean;
  now: string;
}

export function getPushAudience(clock: Clock, unitId: string, type: PushType): PushAudience {
  return {
    unitId,
    requiredRole: RESIDENT_ALERT_TYPES.some((residentType) => residentType === type) ? 'resident' : 'admin',
    needsAlertsEnabled: isAlertType(type),
    now: getTimestamp(clock),
  };
}

/** A subquery of the `sessions` rows in the audience. */
export function selectAudienceSessions({
  unitId,
  requiredRole,
  needsAlertsEnabled,
  now,
}: Record<keyof PushAudience, SQLWrapper>): SQL {
  return sql`(
    select sessions.* from memberships
    join users on users.id = memberships.user_id
    join sessions on sessions.user_id = memberships.user_id
    where memberships.unit_id = ${unitId} and ${grantsAccess(requiredRole)}
      and (users.alerts_enabled or not ${needsAlertsEnabled}) and ${isSessionActive(now)}
  )`;
}
