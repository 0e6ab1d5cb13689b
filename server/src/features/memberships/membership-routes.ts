import { type Routes, routes } from '@foyerkey/protocol';
import { ApiError } from '../../api-error';
import type { Context } from '../../context';
import { implementRoute, type RouteHandler } from '../../http/route-handler';
import { Throttle } from '../accounts/throttle';
import { claimUnit } from './claim-unit';
import {
  approveMembership,
  decideMembership,
  type MembershipDecision,
  rejectMembership,
  transferAdmin,
} from './decide-membership';
import { deleteMembership } from './end-membership';
import { listMembers } from './membership-queries';
import { requireAccess } from './unit-access';

const MAX_FAILED_CLAIM_COUNT = 10;

export function createMembershipRoutes(context: Context): RouteHandler[] {
  const failedClaims = new Throttle(context.database, 'failed claims', MAX_FAILED_CLAIM_COUNT);

  const implementDecision = (
    route: Routes['approveMembership' | 'rejectMembership' | 'transferAdmin'],
    decision: MembershipDecision,
  ): RouteHandler =>
    implementRoute(route, async ({ session, params }) => ({
      membership: await decideMembership(context, session.userId, params.membershipId, decision),
    }));

  return [
    implementRoute(routes.claimUnit, async ({ session: { userId }, body }) => {
      await failedClaims.assertBelowLimit(userId);
      const membership = await claimUnit(context, userId, body);
      if (membership) return { membership };
      await failedClaims.countAttempt(userId);
      throw new ApiError('invalid_claim', 'serial and claimSecret match no unit');
    }),
    implementRoute(routes.listMembers, async ({ session: { userId }, params: { unitId } }) => {
      await requireAccess(context.database, { unitId, userId, requiredRole: 'admin' });
      return { members: await listMembers(context.database, unitId) };
    }),
    implementDecision(routes.approveMembership, approveMembership),
    implementDecision(routes.rejectMembership, rejectMembership),
    implementDecision(routes.transferAdmin, transferAdmin),
    implementRoute(routes.deleteMembership, ({ session, params, query }) =>
      deleteMembership(context, session.userId, params.membershipId, query.keepTags ?? false),
    ),
  ];
}
