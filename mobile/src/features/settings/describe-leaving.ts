import type { OwnMembership, UnitSummary } from '@foyerkey/protocol';
import { formatCount } from '../../format';

export interface LeavingDescription {
  isAllowed: boolean;
  title: string;
  message: string;
}

export function describeLeaving({ role, unit }: OwnMembership, summary: UnitSummary): LeavingDescription {
  const { approvedMemberCount, ownTagCount, pendingRequestCount } = summary;
  const isOnlyMember = approvedMemberCount === 1;
  if (role === 'admin' && !isOnlyMember) {
    return {
      isAllowed: false,
      title: 'Transfer admin first',
      message: `${unit.label} needs an administrator. Make another member the administrator, and then you can leave.`,
    };
  }

  const sentences = [
    "You won't be able to open the door.",
    ownTagCount > 0 && `Your ${formatCount(ownTagCount, 'tag')} will be removed too.`,
    isOnlyMember
      ? "You're the only member, so the next person to scan the unit's QR code will control the door. They won't see its history."
      : "To come back, you'll need the administrator's approval.",
    pendingRequestCount > 0 && `${formatCount(pendingRequestCount, 'waiting request')} will be dropped.`,
  ];
  return { isAllowed: true, title: `Leave ${unit.label}?`, message: sentences.filter(Boolean).join(' ') };
}
