import { create } from 'zustand';
import { onSessionEnd } from '../api/session-store';

export interface Toast {
  tone: 'success' | 'error';
  message: string;
  /** A second line, which says what to do next. */
  detail?: string;
  /** Shows a Retry button. */
  onRetry?: () => void;
}

interface ToastState {
  toast: Toast | null;
  /** Increases with each toast, so that a repeated message is shown and announced afresh. */
  sequenceNumber: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, sequenceNumber: 0 }));

/** Shows `toast` in place of the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState(({ sequenceNumber }) => ({ toast, sequenceNumber: sequenceNumber + 1 }));
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

// A Retry must not run one user's action in the next user's session.
onSessionEnd(dismissToast);
