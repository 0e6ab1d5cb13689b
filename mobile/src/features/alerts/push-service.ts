import type { PushData } from '@foyerkey/protocol';

export type PushHandler = (data: PushData) => void;

export interface PushService {
  /** Resolves with this phone's push token, and rejects when it can get none. */
  register(): Promise<string>;
  /** Calls `handler` for a push that arrives while the app is open. Returns a function that unsubscribes. */
  onReceive(handler: PushHandler): () => void;
  /** Calls `handler` when the user taps a push. Returns a function that unsubscribes. */
  onOpen(handler: PushHandler): () => void;
}
