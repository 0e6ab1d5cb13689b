import type { ReactNode } from 'react';
import { useIsOnline } from '../api/connectivity';
import type { Tone } from '../theme';
import { Button } from './button';
import { Dialog } from './dialog';

interface ConfirmDialogProps {
  /** Names the thing: "Remove Blue fob?" */
  title: string;
  /** Names the consequence: "It will no longer open Front door." */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: Tone;
  children?: ReactNode;
  /** Called after `onDismiss`. */
  onConfirm: () => void;
  onDismiss: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  tone = 'error',
  children,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  const isOnline = useIsOnline();

  function handleConfirm(): void {
    dialogProps.onDismiss();
    onConfirm();
  }

  return (
    <Dialog {...dialogProps}>
      {children}
      <Button label={confirmLabel} tone={tone} isDisabled={!isOnline} onPress={handleConfirm} />
      <Button label={cancelLabel} variant="text" tone="textSecondary" onPress={dialogProps.onDismiss} />
    </Dialog>
  );
}
