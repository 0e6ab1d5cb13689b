import type { MembershipRole } from '@foyerkey/protocol';
import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { ApiError } from '../../api-error';
import type { Executor } from '../../database/database';
import { defineStatement } from '../../database/prepared-statements';

/** The role that an approved member needs at least. */
export type RequiredRole = MembershipRole;

export interface AccessRequest {
  unitId: string;
  userId: string;
  requiredRole: RequiredRole;
}

/** The one access rule: true for a `memberships` row that has `requiredRole`. Every route, channel and push composes it. */
export function grantsAccess(requiredRole: RequiredRole | SQLWrapper): SQL {
  return sql`(memberships.status = 'approved' and memberships.role in ('admin', (${requiredRole})::membership_role))`;
}

/** True or false for a user with a membership of the unit, and null for any other. */
export function selectAccess(unitId: SQLWrapper, userId: SQLWrapper, requiredRole: RequiredRole | SQLWrapper): SQL {
  return sql`(select ${grantsAccess(requiredRole)} from memberships
    where memberships.unit_id = ${unitId} and memberships.user_id = ${userId})`;
}

/** Missing objects and those of other users' units get the same answer. */
export function createNotFoundError(): ApiError {
  return new ApiError('not_found', 'no object with this id belongs to a unit of the caller');
}

/** Throws the refusal for a value of selectAccess. */
export function assertAccess(hasAccess: boolean | null | undefined): void {
  if (hasAccess === false) throw new ApiError('forbidden', "the caller's membership lacks the required status or role");
  if (!hasAccess) throw createNotFoundError();
}

const readAccess = defineStatement<AccessRequest, { hasAccess: boolean | null }>(
  'read_access',
  ({ unitId, userId, requiredRole }) => sql`select ${selectAccess(unitId, userId, requiredRole)} as "hasAccess"`,
);

export async function checkAccess(executor: Executor, request: AccessRequest): Promise<boolean | null | undefined> {
  const [row] = await readAccess(executor, request);
  return row?.hasAccess;
}

export async function requireAccess(executor: Executor, request: AccessRequest): Promise<void> {
  assertAccess(await checkAccess(executor, request));
}
