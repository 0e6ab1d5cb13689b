import type { Tag } from '@foyerkey/protocol';
import { useIsFocused } from 'expo-router';
import Nfc from 'lucide-react-native/icons/nfc';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../api/connectivity';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { ListHeader } from '../../components/list-header';
import { Screen } from '../../components/screen';
import { type ListSection, prepareSections, SearchableList } from '../../components/searchable-list';
import { SectionHeading } from '../../components/section-heading';
import { EmptyState } from '../../components/states';
import { SPACING } from '../../theme';
import { createSearchFilter } from '../members/text-search';
import type { MembershipProps } from '../units/unit-scope';
import { EditTagSheet } from './edit-tag-sheet';
import { EnrolmentSheet } from './enrolment/enrolment-sheet';
import { startEnrolment } from './enrolment/enrolment-store';
import { SyncNotice } from './sync-notice';
import { TagRow, TagSeparator } from './tag-row';
import { useTagList } from './use-tag-list';
import { useTagRemoval, useTagRetention } from './use-tag-mutations';

const searchTags = createSearchFilter<Tag>((tag) => [tag.label, tag.holderName, tag.holderApartmentNumber]);

function createSections(allTags: Tag[], searchText: string): ListSection<Tag>[] {
  const tags = searchTags(allTags, searchText);
  const listTitle = searchText ? 'Matching tags' : 'All tags';
  const reviewTags = tags.filter(({ needsReview }) => needsReview);
  const otherTags = tags.filter(({ needsReview }) => !needsReview);
  return prepareSections([
    { key: 'review', title: 'Tags to review', data: reviewTags },
    { key: 'other', title: reviewTags.length > 0 ? 'Other tags' : listTitle, data: otherTags },
  ]);
}

function renderHeading({ section }: { section: ListSection<Tag> }): ReactElement {
  return (
    <View>
      <SectionHeading title={section.title} />
      {section.key === 'review' && (
        <AppText variant="caption" style={styles.reviewHint}>
          These still open the door, but their holder is gone. Remove any that you can't account for.
        </AppText>
      )}
    </View>
  );
}

export function TagsScreen({ membership: { unit } }: MembershipProps): ReactNode {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const query = useTagList(unit.id, isFocused);
  const removal = useTagRemoval();
  const retention = useTagRetention();
  const [searchText, setSearchText] = useState('');
  const [tagToEdit, setTagToEdit] = useState<Tag | null>(null);
  const [tagToRemove, setTagToRemove] = useState<Tag | null>(null);
  const { tags = [], isSynced = true } = query.data ?? {};

  function addTag(): void {
    // A search would hide the new tag.
    setSearchText('');
    startEnrolment(unit.id);
  }

  function closeEditor(): void {
    // A slow save can finish after its sheet was closed and another tag's opened.
    setTagToEdit((currentTag) => (currentTag === tagToEdit ? null : currentTag));
  }

  return (
    <Screen
      header={<ListHeader title="Tags" unitLabel={unit.label} query={query} />}
      footer={<Button label="Add tag" icon={Plus} isDisabled={!isOnline} onPress={addTag} />}
      isScrollable={false}
    >
      <SearchableList
        testID="tag-list"
        query={query}
        searchLabel="Search tags"
        searchPlaceholder="Label, holder or apartment"
        searchText={searchText}
        onSearch={setSearchText}
        sections={createSections(tags, searchText)}
        renderSectionHeader={renderHeading}
        renderItem={({ item }) => (
          <TagRow
            tag={item}
            isDisabled={removal.isDisabled}
            isRemoving={item.id === removal.pendingVariables?.id}
            retention={item.needsReview ? retention : undefined}
            onEdit={setTagToEdit}
            onRemove={setTagToRemove}
          />
        )}
        ItemSeparatorComponent={TagSeparator}
        ListHeaderComponent={isSynced ? null : <SyncNotice tags={tags} />}
        emptyState={
          <EmptyState icon={Nfc} title="No tags yet — add one." message="Take a tag to the door, then tap Add tag." />
        }
      />
      {/* A sheet is drawn above every screen, so it must give way when an alert is opened. */}
      {isFocused && <EnrolmentSheet unitId={unit.id} />}
      {isFocused && tagToEdit && <EditTagSheet key={tagToEdit.id} tag={tagToEdit} onClose={closeEditor} />}
      {tagToRemove && (
        <ConfirmDialog
          title={`Remove ${tagToRemove.label}?`}
          message={
            unit.online
              ? `It will no longer open ${unit.label}.`
              : `The unit is offline, so it will still open ${unit.label} until the unit reconnects.`
          }
          confirmLabel="Remove"
          onConfirm={() => removal.mutate(tagToRemove)}
          onDismiss={() => setTagToRemove(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  reviewHint: { paddingHorizontal: SPACING.medium },
});
