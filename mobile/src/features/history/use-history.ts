import { type DoorEvent, EVENT_TYPES_BY_FILTER, type EventFilter, type EventPage, routes } from '@foyerkey/protocol';
import { type InfiniteData, type UseInfiniteQueryResult, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { callRoute } from '../../api/client';
import { useIsOnline } from '../../api/connectivity';
import { queryClient } from '../../api/query-client';
import { getUnitQueryKey } from '../../api/query-keys';
import { limitPages, PERSISTED_QUERY_OPTIONS } from '../../api/query-persistence';

function flattenPages({ pages }: InfiniteData<EventPage>): DoorEvent[] {
  return pages.flatMap(({ events }) => events);
}

/** A refetch follows the cursors afresh from the first page, so events that arrived meanwhile leave no gap. */
export function useEventsQuery(
  unitId: string,
  filter: EventFilter,
  enabled: boolean,
): UseInfiniteQueryResult<DoorEvent[]> {
  return useInfiniteQuery({
    ...(filter === 'all' && PERSISTED_QUERY_OPTIONS),
    queryKey: getUnitQueryKey(unitId, 'events', 'list', filter),
    queryFn: ({ pageParam: cursor }) =>
      callRoute(routes.listEvents, { params: { unitId }, query: { cursor, type: filter } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages,
    enabled,
  });
}

/** Every new event refetches each loaded page, which is too costly for a long list that nobody is reading. */
function dropOlderPages(unitId: string): void {
  queryClient.setQueryData(getUnitQueryKey(unitId, 'events', 'list', 'all'), limitPages);
}

interface History {
  query: UseInfiniteQueryResult<DoorEvent[]>;
  events: DoorEvent[] | undefined;
}

/** Offline, a filter that was never fetched is applied to the stored, unfiltered events. */
export function useHistory(unitId: string, filter: EventFilter, isVisible: boolean): History {
  const query = useEventsQuery(unitId, filter, isVisible);
  const storedEvents = useEventsQuery(unitId, 'all', false).data;
  const isOnline = useIsOnline();
  const offlineEvents = useMemo(
    () => (isOnline ? undefined : storedEvents?.filter(({ type }) => EVENT_TYPES_BY_FILTER[filter].includes(type))),
    [isOnline, storedEvents, filter],
  );

  useEffect(() => (isVisible ? () => dropOlderPages(unitId) : undefined), [isVisible, unitId]);
  return { query, events: query.data ?? offlineEvents };
}
