import type { Member } from '@foyerkey/protocol';
import { useIsFocused } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CollapsibleHeading } from '../../components/collapsible-heading';
import { ListHeader } from '../../components/list-header';
import { Screen } from '../../components/screen';
import { type ListSection, prepareSections, SearchableList } from '../../components/searchable-list';
import { SectionHeading } from '../../components/section-heading';
import { EmptyState } from '../../components/states';
import type { MembershipProps } from '../units/unit-scope';
import { createMemberDirectory, listOccupants, searchMembers } from './member-directory';
import { MemberRow } from './member-row';
import { RequestCard } from './request-card';
import { useMemberDirectory } from './use-member-directory';
import { useRequestDecision } from './use-request-decision';

const EMPTY_DIRECTORY = createMemberDirectory([]);

function NoResidents(): ReactNode {
  return (
    <EmptyState
      icon={QrCode}
      title="No other members yet"
      message="Ask your neighbours to scan the QR code on the unit. Their requests will appear here."
    />
  );
}

export function MembersScreen({ membership }: MembershipProps): ReactNode {
  const query = useMemberDirectory(membership.unitId, useIsFocused());
  const decision = useRequestDecision();
  const [searchText, setSearchText] = useState('');
  const [isRejectedExpanded, setIsRejectedExpanded] = useState(false);
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const directory = query.data ?? EMPTY_DIRECTORY;
  const { pending, rejected, approved } = directory;

  // The rejected requests precede the members, below a thousand of whom nobody would find them.
  const sections = prepareSections([
    { key: 'pending', title: 'Pending requests', data: searchMembers(pending, searchText) },
    { key: 'rejected', title: 'Rejected requests', data: searchMembers(rejected, searchText) },
    { key: 'approved', title: 'Approved members', data: searchMembers(approved, searchText) },
  ]).map((section) => (section.key === 'rejected' && !isRejectedExpanded ? { ...section, data: [] } : section));

  function renderHeading({ key, title }: ListSection<Member>): ReactElement {
    if (key !== 'rejected') return <SectionHeading title={title} />;
    return <CollapsibleHeading title={title} isExpanded={isRejectedExpanded} onChange={setIsRejectedExpanded} />;
  }

  function renderMember(member: Member): ReactElement {
    if (member.status !== 'approved') {
      return <RequestCard request={member} occupants={listOccupants(directory, member)} decision={decision} />;
    }
    const isExpanded = member.id === expandedId;
    return <MemberRow membership={membership} member={member} isExpanded={isExpanded} onExpand={setExpandedId} />;
  }

  return (
    <Screen
      header={<ListHeader title="Members" unitLabel={membership.unit.label} query={query} />}
      isScrollable={false}
    >
      <SearchableList
        testID="member-list"
        query={query}
        searchLabel="Search members"
        searchPlaceholder="Name or apartment"
        searchText={searchText}
        onSearch={setSearchText}
        sections={sections}
        renderSectionHeader={({ section }) => renderHeading(section)}
        renderItem={({ item }) => renderMember(item)}
        ListFooterComponent={approved.length === 1 && pending.length === 0 && !searchText ? NoResidents : null}
        ListFooterComponentStyle={styles.footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1 },
});
