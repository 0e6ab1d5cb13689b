import type { PushData, PushPlatform } from '@foyerkey/protocol';
import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../api-error';
import type { Context } from '../../context';
import { doorUnits, sessions } from '../../database/schema';
import { clearPushToken } from '../accounts/push-tokens';
import { PUSH_SEND_TIMEOUT_MS, type PushResult, type PushSender } from './push-sender';
import { getPushText } from './push-texts';

export interface PushContext extends Context {
  pushSender: PushSender;
}

export interface PushRecipient {
  pushToken: string;
  platform: PushPlatform;
  unitLabel: string;
}

/** Sends one push, and drops a token that is reported as unregistered. Throws when the send fails or times out. */
export async function deliverPush(
  { database, clock, pushSender }: PushContext,
  { pushToken, platform, unitLabel }: PushRecipient,
  data: PushData,
  delayedSince?: string,
): Promise<PushResult> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`push send timed out after ${PUSH_SEND_TIMEOUT_MS} ms`)),
      PUSH_SEND_TIMEOUT_MS,
    );
  });
  const payload = { platform, data, ...getPushText(clock, data.type, unitLabel, delayedSince) };
  const result = await Promise.race([pushSender.send(pushToken, payload), timeout]).finally(() => clearTimeout(timer));
  if (result === 'unregistered') await clearPushToken(database, pushToken);
  return result;
}

/** Sends at once and without retries, so that the response says whether the push was accepted. */
export async function sendTestAlert(context: Context, sessionId: string, unitId: string): Promise<void> {
  const { database, pushSender } = context;
  if (!pushSender) throw new ApiError('push_unavailable', 'the server has no push gateway');
  const [{ pushToken, platform, unitLabel } = {}] = await database
    .select({ pushToken: sessions.pushToken, platform: sessions.pushPlatform, unitLabel: doorUnits.label })
    .from(sessions)
    .crossJoin(doorUnits)
    .where(and(eq(sessions.id, sessionId), eq(doorUnits.id, unitId)));
  if (!pushToken || !platform || !unitLabel) throw new ApiError('push_unavailable', 'the session has no push token');
  const result = await deliverPush(
    { ...context, pushSender },
    { pushToken, platform, unitLabel },
    { type: 'test_alert', unitId },
  ).catch(() => {
    throw new ApiError('service_unavailable', 'the push gateway did not accept the push');
  });
  if (result === 'unregistered') throw new ApiError('push_unavailable', "the session's push token is unregistered");
}
