import type { Member, OwnMembership } from '@foyerkey/protocol';

export interface MemberProps {
  member: Member;
  unit: OwnMembership['unit'];
}
