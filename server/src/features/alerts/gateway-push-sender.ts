import { randomUUID } from 'node:crypto';
import { ANDROID_CHANNEL_IDS, isAlertType, parseJson } from '@foyerkey/protocol';
import { request } from 'undici';
import { z } from 'zod';
import { PUSH_SEND_TIMEOUT_MS, type PushPayload, type PushResult, type PushSender } from './push-sender';

/** The errors of APNs (status 410) and FCM for a token that will never work again. */
const UNREGISTERED_ERROR_PATTERN = /unregistered|not-?registered|expiredtoken|requested entity was not found/i;

const gatewayLogsSchema = z.object({
  logs: z.array(z.object({ type: z.string().optional(), error: z.string().default('') })),
});

/** Posts each push to a gateway that speaks the request format of appleboy/gorush. */
export class GatewayPushSender implements PushSender {
  constructor(
    private readonly gatewayUrl: string,
    private readonly iosBundleId: string,
  ) {}

  async send(token: string, payload: PushPayload): Promise<PushResult> {
    if (payload.platform === 'web') return 'delivered';
    const { statusCode, body } = await request(this.gatewayUrl, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ notifications: [this.#buildNotification(token, payload)] }),
      headersTimeout: PUSH_SEND_TIMEOUT_MS,
      bodyTimeout: PUSH_SEND_TIMEOUT_MS,
    });
    const responseText = await body.text();
    if (statusCode >= 300) throw new Error(`push gateway answered with status ${statusCode}`);
    // gorush answers 200 even when delivery fails, and lists the failure in `logs`.
    const failure = gatewayLogsSchema
      .safeParse(parseJson(responseText))
      .data?.logs.find(({ type }) => type !== 'succeeded-push');
    if (!failure) return 'delivered';
    if (UNREGISTERED_ERROR_PATTERN.test(failure.error)) return 'unregistered';
    throw new Error(`push gateway reported a failure: ${failure.error.replaceAll(token, '[token]')}`);
  }

  #buildNotification(token: string, { platform, title, message, data }: PushPayload): object {
    const common = { notif_id: randomUUID(), tokens: [token], title, message, priority: 'high', sound: 'default' };
    const isUrgent = isAlertType(data.type) || data.type === 'test_alert';
    // A push that is sent again after a crash replaces the first on the phone.
    const collapseId = data.eventId ?? `${data.type}:${data.unitId}`;
    if (platform === 'ios') {
      return {
        ...common,
        platform: 1,
        topic: this.iosBundleId,
        push_type: 'alert',
        collapse_id: collapseId,
        interruption_level: isUrgent ? 'time-sensitive' : 'active',
        data: { body: data },
      };
    }
    const channelId = isUrgent ? ANDROID_CHANNEL_IDS.alerts : ANDROID_CHANNEL_IDS.requests;
    return {
      ...common,
      platform: 2,
      android: { priority: 'high', collapse_key: collapseId, notification: { channel_id: channelId, tag: collapseId } },
      // expo-notifications reads the texts from `data`, and the custom data from `data.body`.
      data: { title, message, channelId, body: data },
    };
  }
}
