import { type DoorEvent, type EventDetail, POLL_INTERVAL_MS, routes } from '@foyerkey/protocol';
import { type QueryKey, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { callRoute } from '../../api/client';
import { queryClient, refreshResource } from '../../api/query-client';
import { getUnitQueryKey } from '../../api/query-keys';
import { type ApiMutation, useApiMutation } from '../../api/use-api-mutation';

function getDetailQueryKey(unitId: string, eventId: string): QueryKey {
  return getUnitQueryKey(unitId, 'events', 'detail', eventId);
}

export function useAlertDetail(unitId: string, eventId: string): UseQueryResult<EventDetail> {
  return useQuery({
    queryKey: getDetailQueryKey(unitId, eventId),
    queryFn: () => callRoute(routes.getEvent, { params: { eventId } }),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useAcknowledgement({ id: eventId, unitId }: DoorEvent): ApiMutation<void> {
  return useApiMutation({
    mutationFn: () => callRoute(routes.acknowledgeAlert, { params: { eventId } }),
    onSuccess: async (detail) => {
      const queryKey = getDetailQueryKey(unitId, eventId);
      // A poll in flight predates the acknowledgement.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, detail);
      void refreshResource(unitId, 'events');
    },
  });
}
