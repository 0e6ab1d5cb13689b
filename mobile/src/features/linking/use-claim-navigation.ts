import type { OwnMembership } from '@foyerkey/protocol';
import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { isApproved } from '../units/memberships';
import { selectUnit } from '../units/unit-store';
import { updateCachedMe, useMembership, useSelectedMembership } from '../units/use-me';

/** Returns a function that stores a claim's result and leaves the linking screens for Home or Waiting. */
export function useClaimNavigation(): (response: { membership: OwnMembership }) => Promise<void> {
  const navigation = useNavigation();
  const [claimedUnitId, setClaimedUnitId] = useState<string>();
  const membership = useMembership(claimedUnitId);
  const hasApprovedUnit = useSelectedMembership() !== undefined;

  // In an effect, because the route guards admit the destination only after a render with the new membership.
  useEffect(() => {
    if (!membership) return;
    const { unitId } = membership;
    if (hasApprovedUnit && !isApproved(membership)) {
      navigation.dispatch(
        CommonActions.reset({ routes: [{ name: '(tabs)' }, { name: 'request/[unitId]', params: { unitId } }] }),
      );
    } else {
      selectUnit(unitId);
      navigation.dispatch(CommonActions.reset({ routes: [{ name: 'index' }] }));
    }
  }, [membership, hasApprovedUnit, navigation]);

  async function finishClaim({ membership: claimed }: { membership: OwnMembership }): Promise<void> {
    await updateCachedMe(({ memberships }) => ({
      memberships: [...memberships.filter(({ unitId }) => unitId !== claimed.unitId), claimed],
    }));
    setClaimedUnitId(claimed.unitId);
  }

  return finishClaim;
}
