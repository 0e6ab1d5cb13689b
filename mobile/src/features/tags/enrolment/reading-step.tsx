import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../api/connectivity';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { SheetPage } from '../../../components/sheet/sheet-page';
import { StatusLine } from '../../../components/status-line';
import { useAnnouncement } from '../../../components/use-announcement';
import { formatCount } from '../../../format';
import { SPACING } from '../../../theme';
import { CountdownRing } from './countdown-ring';
import { cancelEnrolment, type Enrolment } from './enrolment-store';

interface ReadingStepProps {
  enrolment: Enrolment;
  /** Undefined until the server has accepted the command. */
  expiresAt?: string;
}

export function ReadingStep({ enrolment: { batch }, expiresAt }: ReadingStepProps): ReactNode {
  const isOnline = useIsOnline();
  const instruction = expiresAt ? 'Hold the tag at the reader' : 'Starting the reader…';
  const progress = batch && `${batch.lastFields.label} saved · ${formatCount(batch.savedCount, 'tag')} so far`;
  useAnnouncement(progress ? `${progress}. ${instruction}` : instruction);
  return (
    <SheetPage title="Add tag">
      {progress ? <StatusLine icon={CircleCheck} tone="success" text={progress} /> : null}
      <CountdownRing expiresAt={expiresAt} />
      <View role="status" style={styles.lines}>
        <AppText variant="heading" isCentered>
          {instruction}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {isOnline
            ? 'Use the reader on the door unit, not this phone.'
            : "The result will show when you're back online."}
        </AppText>
      </View>
      <Button label={batch ? 'Done' : 'Cancel'} variant="outlined" onPress={cancelEnrolment} />
    </SheetPage>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.small, paddingVertical: SPACING.small },
});
