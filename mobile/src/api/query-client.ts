import { type AppResource, POLL_INTERVAL_MS } from '@foyerkey/protocol';
import { hashKey, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { showToast, useToastStore } from '../components/toast-store';
import { describeError, getErrorCode, isRefusal } from './api-error';
import { getUnitQueryKey, ME_QUERY_KEY } from './query-keys';
import { onSessionEnd } from './session-store';

/** Hashes of the queries whose current failure has been reported, so that a failing poll raises one toast. */
const reportedQueryHashes = new Set<string>();
const queuedRefreshes = new Map<string, Promise<void>>();

function retryFailedQueries(): void {
  reportedQueryHashes.clear();
  void queryClient.refetchQueries({ type: 'active', predicate: (query) => query.state.status === 'error' });
}

function reportQueryError(error: Error, { queryHash }: { queryHash: string }): void {
  if (isRefusal(error) || getErrorCode(error) === 'no_response' || reportedQueryHashes.has(queryHash)) return;
  reportedQueryHashes.add(queryHash);
  // A background failure never replaces the answer to something that the user did.
  if (useToastStore.getState().toast) return;
  showToast({ tone: 'error', message: describeError(error), onRetry: retryFailedQueries });
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: reportQueryError,
    onSuccess: (_data, { queryHash }) => reportedQueryHashes.delete(queryHash),
  }),
  defaultOptions: {
    queries: {
      staleTime: POLL_INTERVAL_MS,
      // The retry waits while the app is offline.
      retry: (failureCount, error) => getErrorCode(error) === 'no_response' && failureCount < 2,
      retryDelay: 0,
    },
    // The default would queue an action while offline and run it later, unasked.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

onSessionEnd(() => {
  queryClient.clear();
  reportedQueryHashes.clear();
});

/** Refetches after any fetch in flight, which may predate the change. A burst of calls costs one extra request. */
export function refreshQueries(queryKey: QueryKey): Promise<void> {
  const hash = hashKey(queryKey);
  const refresh =
    queuedRefreshes.get(hash) ??
    queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false }).then(() => {
      queuedRefreshes.delete(hash);
      return queryClient.invalidateQueries({ queryKey });
    });
  queuedRefreshes.set(hash, refresh);
  return refresh;
}

/** Refetches one resource of a unit, and the unit's summary, which is derived from all but `commands`. */
export async function refreshResource(unitId: string, resource: AppResource): Promise<void> {
  await Promise.all([
    refreshQueries(resource === 'me' ? ME_QUERY_KEY : getUnitQueryKey(unitId, resource)),
    resource !== 'commands' && refreshQueries(getUnitQueryKey(unitId, 'summary')),
  ]);
}
