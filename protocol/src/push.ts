import { z } from 'zod';
import { ALERT_TYPES } from './events';
import { createTextSchema, idSchema } from './fields';
import { MAX_DEVICE_TEXT_LENGTH, MAX_PUSH_TOKEN_LENGTH } from './limits';

export const PUSH_PLATFORMS = ['ios', 'android', 'web'] as const;
const PUSH_TYPES = [...ALERT_TYPES, 'member_request', 'tag_review', 'test_alert'] as const;

export const DEFAULT_BUNDLE_ID = 'app.foyerkey.mobile';
/** The Android notification channels that the app creates and the server addresses. */
export const ANDROID_CHANNEL_IDS = { alerts: 'alerts', requests: 'requests' } as const;

/** The custom data of a push. `eventId` is present for the alert types. */
export const pushDataSchema = z.object({ type: z.enum(PUSH_TYPES), unitId: idSchema, eventId: idSchema.optional() });

export const pushRegistrationSchema = z.object({
  pushToken: createTextSchema(1, MAX_PUSH_TOKEN_LENGTH),
  platform: z.enum(PUSH_PLATFORMS),
  deviceName: createTextSchema(0, MAX_DEVICE_TEXT_LENGTH).nullish(),
});

/** Whether a push can reach the calling session. */
export const pushStatusSchema = z.enum(['ready', 'no_gateway', 'no_token']);

export type PushData = z.infer<typeof pushDataSchema>;
export type PushType = PushData['type'];
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;
export type PushPlatform = PushRegistration['platform'];
export type PushStatus = z.infer<typeof pushStatusSchema>;
