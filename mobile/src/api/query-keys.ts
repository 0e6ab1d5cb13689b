import type { AppResource } from '@foyerkey/protocol';
import type { QueryKey } from '@tanstack/react-query';

export const ME_QUERY_KEY = ['me'] as const;
export const UNITS_QUERY_KEY = ['units'] as const;

/** Every query for a unit's data uses this key, so that `invalidate` frames reach it and removal evicts it. */
export function getUnitQueryKey(
  unitId: string,
  resource: Exclude<AppResource, 'me'> | 'summary',
  ...parameters: string[]
): QueryKey {
  return [...UNITS_QUERY_KEY, unitId, resource, ...parameters];
}
