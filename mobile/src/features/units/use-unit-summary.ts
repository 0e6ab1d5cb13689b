import { routes, type UnitSummary } from '@foyerkey/protocol';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { callRoute } from '../../api/client';
import { getUnitQueryKey } from '../../api/query-keys';
import { PERSISTED_QUERY_OPTIONS } from '../../api/query-persistence';

/** The tab bar polls the selected unit's summary, so screens need not. */
export function useUnitSummary(unitId: string, refetchInterval?: number): UseQueryResult<UnitSummary> {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: getUnitQueryKey(unitId, 'summary'),
    queryFn: async () => (await callRoute(routes.getUnitSummary, { params: { unitId } })).summary,
    refetchInterval,
  });
}
