import { parseJson } from '@foyerkey/protocol';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from '@tanstack/react-query';
import {
  type PersistedClient,
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';
import { queryClient } from './query-client';
import { getSession } from './session-store';

const STORAGE_KEY = 'foyerkey.cache';
/** Increase when the shape of a persisted response changes. */
const CACHE_VERSION = 1;
const MAX_PERSISTED_PAGE_COUNT = 4;

/** Spread into the options of a query that must be readable after a cold start with no network. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Number.POSITIVE_INFINITY } as const;

const infiniteDataSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

/** Cuts an infinite query's data to the pages that are persisted, and returns any other data unchanged. */
export function limitPages(data: unknown): unknown {
  const infiniteData = infiniteDataSchema.safeParse(data).data;
  if (!infiniteData) return data;
  return {
    pages: infiniteData.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: infiniteData.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

/** Stores each query as a stale success, whatever its last fetch did, so that it is shown and then refetched. */
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      data: limitPages(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

// Not throttled, since data must leave the disk at the moment of sign-out or removal.
const persister: Persister = {
  persistClient: (client) => AsyncStorage.setItem(STORAGE_KEY, serializeClient(client)).catch(noop),
  restoreClient: async () => parseJson((await AsyncStorage.getItem(STORAGE_KEY)) ?? '') as PersistedClient | undefined,
  removeClient: () => AsyncStorage.removeItem(STORAGE_KEY),
};

/** A stored cache is discarded when its buster differs, so no user is shown another's data. */
function getCacheBuster(): string {
  return `${CACHE_VERSION}:${getSession()?.userId}`;
}

/** Call after the session is restored. An unreadable cache is discarded. */
export function restoreQueryCache(): Promise<void> {
  return persistQueryClientRestore({
    queryClient,
    persister,
    buster: getCacheBuster(),
    maxAge: Number.POSITIVE_INFINITY,
    hydrateOptions: { defaultOptions: { queries: PERSISTED_QUERY_OPTIONS } },
  }).catch(noop);
}

/** Saves the persisted queries whenever one gets data or is evicted. Returns a function that stops it. */
export function startQueryPersistence(): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    const hasChanged = event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    if (!hasChanged || !event.query.meta?.isPersisted) return;
    void persistQueryClientSave({
      queryClient,
      persister,
      buster: getCacheBuster(),
      dehydrateOptions: {
        shouldDehydrateQuery: ({ meta, state }) => Boolean(getSession() && meta?.isPersisted && state.data),
      },
    });
  });
}
