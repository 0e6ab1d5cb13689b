import { type ComponentProps, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../../api/connectivity';
import { Button } from '../../../components/button';
import { SheetPage } from '../../../components/sheet/sheet-page';
import { EmptyState } from '../../../components/states';
import { dismissRetryToast } from '../../../components/toast-store';
import { useAnnouncement } from '../../../components/use-announcement';

interface EndingStepProps extends ComponentProps<typeof EmptyState> {
  actionLabel: string;
  onAction: () => void;
}

export function EndingStep({ actionLabel, onAction, ...description }: EndingStepProps): ReactNode {
  const isOnline = useIsOnline();
  useAnnouncement(`${description.title} ${description.message}`);
  // The ending supersedes the toast of a request that failed on the way to it.
  useEffect(dismissRetryToast, []);
  return (
    <SheetPage title="Add tag">
      <View role="alert">
        <EmptyState {...description} />
      </View>
      <Button label={actionLabel} isDisabled={!isOnline} onPress={onAction} />
    </SheetPage>
  );
}
