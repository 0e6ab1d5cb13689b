import { SECOND_MS, type Tag } from '@foyerkey/protocol';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AttentionCard } from '../../components/attention-card';
import { SPACING } from '../../theme';
import { describeUnsyncedTags } from './describe-tag';

/** A connected unit confirms sooner, so an ordinary change does not shift the list. Rows show their status at once. */
export const SYNC_NOTICE_DELAY_MS = 2 * SECOND_MS;

interface SyncNoticeProps {
  tags: Tag[];
}

/** Mounted while the unit has not confirmed the list. */
export function SyncNotice({ tags }: SyncNoticeProps): ReactNode {
  const [isOverdue, setIsOverdue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsOverdue(true), SYNC_NOTICE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isOverdue) return null;
  return (
    <View role="status" style={styles.notice}>
      <AttentionCard
        icon={TriangleAlert}
        tone="error"
        title="The door isn't up to date"
        subtitle={`${describeUnsyncedTags(tags)} Check the unit's power and connection.`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.medium, paddingVertical: SPACING.small },
});
