import type { OwnMembership } from '@foyerkey/protocol';
import { isApproved } from '../units/memberships';
import { useMe } from '../units/use-me';

/** Alerts concern every unit that the user can open, not only the selected one. */
export function useApprovedMemberships(): OwnMembership[] {
  return useMe().data?.memberships.filter(isApproved) ?? [];
}

export function useApprovedMembership(unitId: string | undefined): OwnMembership | undefined {
  return useApprovedMemberships().find((membership) => membership.unitId === unitId);
}
