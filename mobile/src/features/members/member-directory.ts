import type { Member } from '@foyerkey/protocol';
import { getApartmentKey } from './apartment-number';
import { createSearchFilter } from './text-search';

export interface MemberDirectory {
  /** Oldest first, so that a new request moves no button. */
  pending: Member[];
  /** By apartment, then by name. */
  approved: Member[];
  /** Latest rejection first. */
  rejected: Member[];
  approvedByApartmentKey: Map<string, Member[]>;
}

export const searchMembers = createSearchFilter<Member>((member) => [member.displayName, member.apartmentNumber]);

function groupByApartment(members: Member[]): Map<string, Member[]> {
  const groups = new Map<string, Member[]>();
  for (const member of members) {
    const key = getApartmentKey(member.apartmentNumber);
    const group = groups.get(key) ?? [];
    group.push(member);
    groups.set(key, group);
  }
  for (const group of groups.values()) group.sort((left, right) => left.displayName.localeCompare(right.displayName));
  return groups;
}

/** `members` is in the server's order: oldest request first. */
export function createMemberDirectory(members: Member[]): MemberDirectory {
  const approvedByApartmentKey = groupByApartment(members.filter(({ status }) => status === 'approved'));
  return {
    pending: members.filter(({ status }) => status === 'pending'),
    approved: [...approvedByApartmentKey.keys()].sort().flatMap((key) => approvedByApartmentKey.get(key) ?? []),
    rejected: members
      .filter(({ status }) => status === 'rejected')
      .sort((left, right) => getDecisionTimeMs(right) - getDecisionTimeMs(left)),
    approvedByApartmentKey,
  };
}

function getDecisionTimeMs({ decidedAt, requestedAt }: Member): number {
  return Date.parse(decidedAt ?? requestedAt);
}

/** Lists the approved members of the apartment that `request` names. */
export function listOccupants(directory: MemberDirectory, request: Member): Member[] {
  return directory.approvedByApartmentKey.get(getApartmentKey(request.apartmentNumber)) ?? [];
}
