import { type OwnMembership, POLL_INTERVAL_MS } from '@foyerkey/protocol';
import { useEffect, useRef } from 'react';
import { queryClient } from '../../api/query-client';
import { UNITS_QUERY_KEY } from '../../api/query-keys';
import { listLostAccess } from './lost-access';
import { isApproved, resolveMembership } from './memberships';
import { enqueueLostAccess, selectUnit, useUnitStore } from './unit-store';
import { useMe } from './use-me';

function evictLostUnits(memberships: OwnMembership[]): void {
  const approvedUnitIds = new Set<unknown>(memberships.filter(isApproved).map(({ unitId }) => unitId));
  queryClient.removeQueries({
    queryKey: UNITS_QUERY_KEY,
    predicate: ({ queryKey: [, unitId] }) => !approvedUnitIds.has(unitId),
  });
}

/** Polls `/me`, and keeps the cache, the selection and the lost-access notices in step with it. Mounted once. */
export function useMembershipSync(): void {
  const memberships = useMe(POLL_INTERVAL_MS).data?.memberships;
  const previousRef = useRef(memberships);

  useEffect(() => {
    const previousMemberships = previousRef.current;
    previousRef.current = memberships;
    if (!memberships) return;
    for (const lostAccess of listLostAccess(previousMemberships, memberships)) enqueueLostAccess(lostAccess);
    evictLostUnits(memberships);
    // Storing the resolved unit stops a later approval elsewhere from changing the door under the user's thumb.
    const membership = resolveMembership(memberships, useUnitStore.getState().selectedUnitId);
    if (membership) selectUnit(membership.unitId);
  }, [memberships]);
}
