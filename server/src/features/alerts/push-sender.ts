import type { PushData, PushPlatform } from '@foyerkey/protocol';

export const PUSH_SEND_TIMEOUT_MS = 10_000;

export interface PushPayload {
  platform: PushPlatform;
  title: string;
  message: string;
  data: PushData;
}

export type PushResult = 'delivered' | 'unregistered';

export interface PushSender {
  /** Throws when the send should be retried. */
  send(token: string, payload: PushPayload): Promise<PushResult>;
}
