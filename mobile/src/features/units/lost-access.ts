import type { OwnMembership } from '@foyerkey/protocol';

export interface LostAccess {
  membershipId: string;
  unitLabel: string;
  reason: 'removed' | 'request_dropped';
}

function isRemovedByOther({ status, decidedBy, userId }: OwnMembership): boolean {
  return status === 'removed' && decidedBy !== userId;
}

function createLostAccess({ id, unit }: OwnMembership, reason: LostAccess['reason']): LostAccess {
  return { membershipId: id, unitLabel: unit.label, reason };
}

/** Lists the units that the user lost between two answers of `/me`. `previous` is undefined right after sign-in. */
export function listLostAccess(previous: OwnMembership[] | undefined, current: OwnMembership[]): LostAccess[] {
  if (!previous) {
    // A user who signs in to find nothing is told why; one who still has a unit is not reminded of old removals.
    const hasUnit = current.some(({ status }) => status !== 'removed');
    return hasUnit ? [] : current.filter(isRemovedByOther).map((membership) => createLostAccess(membership, 'removed'));
  }
  return previous.flatMap((before) => {
    const after = current.find(({ unitId }) => unitId === before.unitId);
    if (!after) return before.status === 'pending' ? createLostAccess(before, 'request_dropped') : [];
    return before.status !== 'removed' && isRemovedByOther(after) ? createLostAccess(before, 'removed') : [];
  });
}
