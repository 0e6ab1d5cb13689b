import type { Member } from '@foyerkey/protocol';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import { memo, type ReactNode, use, useRef } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import { RevealRowContext } from '../../components/searchable-list';
import { useTheme } from '../../theme';
import { ROLE_NAMES } from '../units/memberships';
import type { MembershipProps } from '../units/unit-scope';
import { formatApartment } from './apartment-number';
import { MemberDetails } from './member-details';

interface MemberRowProps extends MembershipProps {
  member: Member;
  isExpanded: boolean;
  /** Called with null to collapse the row. */
  onExpand: (membershipId: string | null) => void;
}

export const MemberRow = memo(function MemberRow({
  membership,
  member,
  isExpanded,
  onExpand,
}: MemberRowProps): ReactNode {
  const { colors } = useTheme();
  const revealRow = use(RevealRowContext);
  const rowRef = useRef<View>(null);
  // False when an expanded row is merely mounted again by scrolling.
  const shouldRevealRef = useRef(false);
  const subtitle = `${ROLE_NAMES[member.role]} · ${formatApartment(member.apartmentNumber)}`;
  if (member.role === 'admin') {
    const title = member.id === membership.id ? `${member.displayName} (you)` : member.displayName;
    return (
      <View testID="member-row">
        <ListRow icon={ShieldCheck} title={title} subtitle={subtitle} />
      </View>
    );
  }

  function toggleDetails(): void {
    shouldRevealRef.current = !isExpanded;
    onExpand(isExpanded ? null : member.id);
  }

  function handleLayout(): void {
    if (shouldRevealRef.current && rowRef.current) revealRow(rowRef.current);
    shouldRevealRef.current = false;
  }

  return (
    <View
      ref={rowRef}
      testID="member-row"
      onLayout={handleLayout}
      style={isExpanded && { backgroundColor: colors.surface }}
    >
      <TouchableRipple role="button" aria-expanded={isExpanded} onPress={toggleDetails}>
        <ListRow
          icon={User}
          tone="textSecondary"
          title={member.displayName}
          subtitle={subtitle}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} />}
        />
      </TouchableRipple>
      {isExpanded && <MemberDetails member={member} unit={membership.unit} />}
    </View>
  );
});
