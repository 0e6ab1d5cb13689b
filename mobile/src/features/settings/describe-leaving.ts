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

  const tagWarning = ownTagCount > 0 ? ` Your ${formatCount(ownTagCount, 'tag')} will be removed too.` : '';
  const requestWarning =
    pendingRequestCount > 0 ? ` ${formatCount(pendingRequestCount, 'waiting request')} will be dropped.` : '';
  const consequence = isOnlyMember
    ? `You're the only member, so the next person to scan the unit's QR code will control the door.${requestWarning}`
    : "To come back, you'll need the administrator's approval.";
  return {
    isAllowed: true,
    title: `Leave ${unit.label}?`,
    message: `You won't be able to open the door.${tagWarning}\n\n${consequence}`,
  };
}
