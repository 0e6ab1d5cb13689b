import type { OwnMembership } from '@foyerkey/protocol';

export const ROLE_NAMES = { admin: 'Administrator', resident: 'Resident' } as const;

export function isApproved({ status }: OwnMembership): boolean {
  return status === 'approved';
}

/** True for a request to join, waiting or rejected. */
export function isRequest({ status }: OwnMembership): boolean {
  return status === 'pending' || status === 'rejected';
}

/**
 * Returns the membership to show: an approved one whenever there is one, else a request. Among those it prefers
 * `selectedUnitId`, and a waiting request to a rejected one.
 */
export function resolveMembership(
  memberships: OwnMembership[],
  selectedUnitId: string | null,
): OwnMembership | undefined {
  const candidates = memberships.filter(memberships.some(isApproved) ? isApproved : isRequest);
  return (
    candidates.find(({ unitId }) => unitId === selectedUnitId) ??
    candidates.find(({ status }) => status !== 'rejected') ??
    candidates[0]
  );
}
