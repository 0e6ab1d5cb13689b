import type { ReactNode } from 'react';
import { Button } from './button';
import { Dialog } from './dialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onDismiss: () => void;
}

export function DiscardDialog({ onDiscard, onDismiss }: DiscardDialogProps): ReactNode {
  return (
    <Dialog title="Discard what you typed?" message="It hasn't been saved." onDismiss={onDismiss}>
      <Button label="Discard" tone="error" onPress={onDiscard} />
      <Button label="Keep editing" variant="text" tone="textSecondary" onPress={onDismiss} />
    </Dialog>
  );
}
