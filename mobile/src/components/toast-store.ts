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
  /** The focused screen's footer, above which toasts show. */
  footer: { height: number } | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, sequenceNumber: 0, footer: null }));

/** Shows `toast` in place of the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState(({ sequenceNumber }) => ({ toast, sequenceNumber: sequenceNumber + 1 }));
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

/** Withdraws an offer to retry an action that a newer one has superseded. */
export function dismissRetryToast(): void {
  if (useToastStore.getState().toast?.onRetry) dismissToast();
}

/** Moves toasts up by `height`. Returns a function that undoes it, unless a later call has replaced it. */
export function raiseToasts(height: number): () => void {
  const footer = { height };
  useToastStore.setState({ footer });
  return () => useToastStore.setState((state) => (state.footer === footer ? { footer: null } : state));
}

// A Retry must not run one user's action in the next user's session.
onSessionEnd(dismissToast);
