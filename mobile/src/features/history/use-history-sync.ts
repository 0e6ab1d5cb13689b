import { useEffect, useRef } from 'react';
import { refreshQueries } from '../../api/query-client';
import { getUnitQueryKey } from '../../api/query-keys';
import { useUnitSummary } from '../units/use-unit-summary';
import { useEventsQuery } from './use-history';

/**
 * Keeps the selected unit's stored history current while History is closed, so that it is there when the network is
 * not. The polled summary reveals a new event when the app channel is down.
 */
export function useHistorySync(unitId: string): void {
  const { data: events, isFetching } = useEventsQuery(unitId, 'all', true);
  const lastEventId = useUnitSummary(unitId).data?.lastEvent?.id;
  const refreshedForIdRef = useRef<string>(undefined);
  const isBehind = events !== undefined && !isFetching && events[0]?.id !== lastEventId;

  useEffect(() => {
    if (!isBehind || refreshedForIdRef.current === lastEventId) return;
    refreshedForIdRef.current = lastEventId;
    void refreshQueries(getUnitQueryKey(unitId, 'events'));
  }, [isBehind, lastEventId, unitId]);
}
