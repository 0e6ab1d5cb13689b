import type { Tag } from '@foyerkey/protocol';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Nfc from 'lucide-react-native/icons/nfc';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '../../components/app-text';
import { Button, IconButton } from '../../components/button';
import { ListRow } from '../../components/list-row';
import { MIN_TOUCH_SIZE, SPACING, useTheme } from '../../theme';
import { ButtonRow } from '../members/button-row';
import { formatDayInSentence } from '../members/format-phrases';
import { describeHolder, describeLastUse } from './describe-tag';
import { getHolder } from './form/tag-fields';
import { KeepTagButton } from './keep-tag-button';
import { SwipeToRemove } from './swipe-to-remove';

const APPEARANCES_BY_SYNC_STATUS = {
  synced: { icon: Nfc, tone: 'primary', warning: null },
  add_pending: { icon: Hourglass, tone: 'primary', warning: 'Not on the door yet' },
  remove_pending: { icon: TriangleAlert, tone: 'error', warning: 'Still opens the door until the unit reconnects' },
} as const;

interface TagRowProps {
  tag: Tag;
  isDisabled: boolean;
  /** True while the request that removes this tag is in flight. */
  isRemoving: boolean;
  onEdit: (tag: Tag) => void;
  onRemove: (tag: Tag) => void;
}

function TagSummary({ tag }: Pick<TagRowProps, 'tag'>): ReactNode {
  const { icon, tone, warning } = APPEARANCES_BY_SYNC_STATUS[tag.syncStatus];
  return (
    <ListRow icon={icon} tone={tone} title={tag.label}>
      {warning && (
        <AppText variant="label" color={tone}>
          {warning}
        </AppText>
      )}
      <AppText variant="caption">{describeHolder(getHolder(tag))}</AppText>
      <AppText variant="caption" color="textSecondary">
        {`${tag.maskedUid} · Added ${formatDayInSentence(tag.createdAt)}`}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {describeLastUse(tag)}
      </AppText>
    </ListRow>
  );
}

export const TagRow = memo(function TagRow({ tag, isDisabled, isRemoving, onEdit, onRemove }: TagRowProps): ReactNode {
  const { colors } = useTheme();
  if (tag.syncStatus === 'remove_pending') {
    return (
      <View testID="tag-row">
        <TagSummary tag={tag} />
      </View>
    );
  }

  const removeLabel = `Remove ${tag.label}`;
  const removeProps = { isDisabled, onPress: () => onRemove(tag) };
  const removeIcon = isRemoving ? (
    <ActivityIndicator aria-label="Removing" color={colors.error} style={styles.spinner} />
  ) : (
    <IconButton {...removeProps} icon={Trash2} label={removeLabel} />
  );
  return (
    <View testID="tag-row">
      <SwipeToRemove isDisabled={isDisabled} onSwipe={removeProps.onPress}>
        <View style={styles.row}>
          <TouchableRipple
            role="button"
            accessibilityHint="Edits the label and holder"
            disabled={isDisabled}
            onPress={() => onEdit(tag)}
            style={styles.summary}
          >
            <TagSummary tag={tag} />
          </TouchableRipple>
          {!tag.needsReview && removeIcon}
        </View>
        {tag.needsReview && (
          <ButtonRow style={styles.reviewButtons}>
            <KeepTagButton tag={tag} />
            <Button
              {...removeProps}
              label="Remove"
              accessibilityLabel={removeLabel}
              variant="outlined"
              tone="error"
              isLoading={isRemoving}
            />
          </ButtonRow>
        )}
      </SwipeToRemove>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.tiny },
  summary: { flex: 1 },
  spinner: { width: MIN_TOUCH_SIZE },
  reviewButtons: { paddingHorizontal: SPACING.medium, paddingBottom: SPACING.medium },
});
