import { routes } from '@foyerkey/protocol';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { callRoute } from '../../api/client';
import { getListPollIntervalMs } from '../../api/list-polling';
import { getUnitQueryKey } from '../../api/query-keys';
import { createMemberDirectory, type MemberDirectory } from './member-directory';

export function useMemberDirectory(unitId: string, enabled = true): UseQueryResult<MemberDirectory> {
  return useQuery({
    queryKey: getUnitQueryKey(unitId, 'members'),
    queryFn: async () => (await callRoute(routes.listMembers, { params: { unitId } })).members,
    select: createMemberDirectory,
    refetchInterval: ({ state }) => getListPollIntervalMs(state.data?.length),
    enabled,
  });
}
