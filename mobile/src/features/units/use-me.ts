import { type MeResponse, type OwnMembership, routes } from '@foyerkey/protocol';
import { notifyManager, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { callRoute } from '../../api/client';
import { queryClient } from '../../api/query-client';
import { ME_QUERY_KEY } from '../../api/query-keys';
import { PERSISTED_QUERY_OPTIONS } from '../../api/query-persistence';
import { useSession } from '../../api/session-store';
import { isApproved, resolveMembership } from './memberships';
import { useUnitStore } from './unit-store';

/** Without `serverTime`, so that a poll that changes nothing renders nothing. */
export type Me = Omit<MeResponse, 'serverTime'>;

async function fetchMe(): Promise<Me> {
  const { user, memberships, pushStatus } = await callRoute(routes.getMe, {});
  return { user, memberships, pushStatus };
}

/** The signed-in user and their memberships. The app polls this from its root, so screens need not. */
export function useMe(refetchInterval?: number): UseQueryResult<Me> {
  const enabled = useSession() !== null;
  return useQuery({ ...PERSISTED_QUERY_OPTIONS, queryKey: ME_QUERY_KEY, queryFn: fetchMe, enabled, refetchInterval });
}

/**
 * Applies a mutation's result at once, and discards a poll in flight, which predates the change. Resolves once every
 * observer, and so every route guard, has been notified.
 */
export async function updateCachedMe(getChanges: (me: Me) => Partial<Me>): Promise<void> {
  await queryClient.cancelQueries({ queryKey: ME_QUERY_KEY });
  queryClient.setQueryData<Me>(ME_QUERY_KEY, (me) => me && { ...me, ...getChanges(me) });
  void queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY });
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
}

/** The selected membership, which is a request only when the user has no approved one. */
export function useResolvedMembership(): OwnMembership | undefined {
  const selectedUnitId = useUnitStore((state) => state.selectedUnitId);
  return resolveMembership(useMe().data?.memberships ?? [], selectedUnitId);
}

/** The approved membership whose unit the tabs show. */
export function useSelectedMembership(): OwnMembership | undefined {
  const membership = useResolvedMembership();
  return membership && isApproved(membership) ? membership : undefined;
}

export function useMembership(unitId: string | undefined): OwnMembership | undefined {
  return useMe().data?.memberships.find((membership) => membership.unitId === unitId);
}
