import type { PushData, PushRegistration } from '@foyerkey/protocol';

export type PushHandler = (data: PushData) => void;
export type Unsubscribe = () => void;

/** `requestable`: the system would show its prompt. `denied`: only the system's settings can change it. */
export type PushPermission = 'granted' | 'requestable' | 'denied' | 'unsupported';

export interface PushService {
  /** Sent to the server with the token. */
  readonly device: Omit<PushRegistration, 'pushToken'>;
  /** Resolves with this phone's push token, and rejects when it can get none. It shows no prompt. */
  register(): Promise<string>;
  getPermission(): Promise<PushPermission>;
  /** Shows the system's prompt, and resolves with the outcome. */
  requestPermission(): Promise<PushPermission>;
  /** Calls `handler` for a push that arrives while the app is in the foreground. */
  onReceive(handler: PushHandler): Unsubscribe;
  /** Calls `handler` when the user taps a push. The first subscriber also gets the tap that launched the app. */
  onOpen(handler: PushHandler): Unsubscribe;
  /** Calls `handler` when the system replaces the token that `register` returned. */
  onTokenChange(handler: () => void): Unsubscribe;
}
