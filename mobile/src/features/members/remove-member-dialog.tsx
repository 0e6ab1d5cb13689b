import type { Tag } from '@foyerkey/protocol';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '../../components/app-text';
import { RowGroup } from '../../components/card';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { FactRow } from '../../components/fact-row';
import { Icon } from '../../components/icon';
import { StatusLine } from '../../components/status-line';
import { formatCount } from '../../format';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import type { MemberProps } from './member-props';

/** The dialog is not virtualised. */
const MAX_LISTED_TAG_COUNT = 20;

/** Completes "Their …": "tag" or "3 tags". */
export function formatHeldTags(tagCount: number): string {
  return tagCount === 1 ? 'tag' : formatCount(tagCount, 'tag');
}

function describeConsequence(unitLabel: string, tagCount: number, keepTags: boolean): string {
  const sentence = `They will no longer be able to open ${unitLabel}`;
  if (tagCount === 0) return `${sentence}.`;
  const tags = formatHeldTags(tagCount);
  return keepTags
    ? `${sentence} with the app. Their ${tags} will still open the door.`
    : `${sentence}. Their ${tags} will be removed too.`;
}

interface RemoveMemberDialogProps extends MemberProps {
  heldTags: Tag[];
  onConfirm: (keepTags: boolean) => void;
  onDismiss: () => void;
}

export function RemoveMemberDialog({
  member,
  unit,
  heldTags,
  onConfirm,
  onDismiss,
}: RemoveMemberDialogProps): ReactNode {
  const [keepTags, setKeepTags] = useState(false);
  const unlistedCount = heldTags.length - MAX_LISTED_TAG_COUNT;
  return (
    <ConfirmDialog
      title={`Remove ${member.displayName}?`}
      message={describeConsequence(unit.label, heldTags.length, keepTags)}
      confirmLabel="Remove"
      onConfirm={() => onConfirm(keepTags)}
      onDismiss={onDismiss}
    >
      {heldTags.length > 0 && (
        <>
          <RowGroup>
            {heldTags.slice(0, MAX_LISTED_TAG_COUNT).map(({ id, label, maskedUid }) => (
              <FactRow key={id} name={label} value={maskedUid} />
            ))}
            {unlistedCount > 0 && <FactRow name="Other tags" value={unlistedCount.toLocaleString('en')} />}
          </RowGroup>
          {!unit.online && !keepTags && (
            <StatusLine
              icon={TriangleAlert}
              tone="error"
              text="The unit is offline. Removed tags still open the door until it reconnects."
            />
          )}
          <TouchableRipple role="checkbox" aria-checked={keepTags} onPress={() => setKeepTags(!keepTags)}>
            <View style={styles.option}>
              <Icon icon={keepTags ? SquareCheck : Square} color={keepTags ? 'primary' : 'textSecondary'} size={24} />
              <View style={styles.optionLines}>
                <AppText variant="strong">{heldTags.length === 1 ? 'Keep this tag' : 'Keep these tags'}</AppText>
                <AppText variant="caption" color="textSecondary">
                  For tags that were handed back.
                </AppText>
              </View>
            </View>
          </TouchableRipple>
        </>
      )}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.small,
  },
  optionLines: { flex: 1 },
});
