import { type RouteResponse, type Routes, routes, type Tag } from '@foyerkey/protocol';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { callRoute } from '../../api/client';
import { getListPollIntervalMs } from '../../api/list-polling';
import { queryClient } from '../../api/query-client';
import { getUnitQueryKey } from '../../api/query-keys';

type TagList = RouteResponse<Routes['listTags']>;

export function useTagList(unitId: string, enabled: boolean): UseQueryResult<TagList> {
  return useQuery({
    queryKey: getUnitQueryKey(unitId, 'tags'),
    queryFn: () => callRoute(routes.listTags, { params: { unitId } }),
    refetchInterval: ({ state }) => getListPollIntervalMs(state.data?.tags.length),
    enabled,
  });
}

/** Lists the cached tags that are not being removed. */
export function listActiveTags(unitId: string): Tag[] {
  const tags = queryClient.getQueryData<TagList>(getUnitQueryKey(unitId, 'tags'))?.tags ?? [];
  return tags.filter(({ syncStatus }) => syncStatus !== 'remove_pending');
}
