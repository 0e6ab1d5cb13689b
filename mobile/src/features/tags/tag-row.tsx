import type { Tag } from '@foyerkey/protocol';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Nfc from 'lucide-react-native/icons/nfc';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Divider, TouchableRipple } from 'react-native-paper';
import type { ApiMutation } from '../../api/use-api-mutation';
import { AppText } from '../../components/app-text';
import { Button, IconButton } from '../../components/button';
import { ButtonRow } from '../../components/button-row';
import { ListRow } from '../../components/list-row';
import { formatDayInSentence } from '../../format';
import { MIN_TOUCH_SIZE, SPACING, useTheme } from '../../theme';
import { describeHolder, describeLastUse } from './describe-tag';
import { getHolder } from './form/tag-fields';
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
  /** Given only for a tag that needs review. */
  retention?: ApiMutation<Tag>;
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

export const TagRow = memo(function TagRow({
  tag,
  isDisabled,
  isRemoving,
  retention,
  onEdit,
  onRemove,
}: TagRowProps): ReactNode {
  const { colors } = useTheme();
  // In a browser, a drag with the mouse ends in a click on the row.
  const [isDragging, setIsDragging] = useState(false);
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
      <SwipeToRemove isDisabled={isDisabled} onSwipe={removeProps.onPress} onDragChange={setIsDragging}>
        <View style={styles.row}>
          <TouchableRipple
            role="button"
            accessibilityHint="Edits the label and holder"
            disabled={isDisabled || isDragging}
            onPress={() => onEdit(tag)}
            style={styles.summary}
          >
            <TagSummary tag={tag} />
          </TouchableRipple>
          {!retention && removeIcon}
        </View>
        {retention && (
          <ButtonRow style={styles.reviewButtons}>
            <Button
              label="Keep"
              accessibilityLabel={`Keep ${tag.label}`}
              variant="outlined"
              isLoading={retention.pendingVariables?.id === tag.id}
              isDisabled={retention.isDisabled}
              onPress={() => retention.mutate(tag)}
            />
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

export function TagSeparator(): ReactNode {
  return <Divider horizontalInset />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.tiny },
  summary: { flex: 1 },
  spinner: { width: MIN_TOUCH_SIZE },
  reviewButtons: { paddingHorizontal: SPACING.medium, paddingBottom: SPACING.medium },
});
