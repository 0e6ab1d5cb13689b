import { z } from 'zod';
import { eventSchema } from './events';
import { idSchema } from './fields';

export const APP_CHANNEL_PATH = '/channels/app';
export const APP_CLOSE_CODES = { unauthenticated: 4401 } as const;
export const APP_RESOURCES = ['me', 'members', 'tags', 'events', 'commands'] as const;

/** Frames from the app. `ping` lets it detect a half-open socket, since its WebSocket API hides control frames. */
export const appFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), sessionToken: z.string() }),
  z.object({ type: z.literal('ping') }),
]);

/** Frames to the app. */
export const serverToAppFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('invalidate'), unitId: idSchema, resource: z.enum(APP_RESOURCES) }),
  z.object({ type: z.literal('alert'), event: eventSchema }),
]);

export type AppResource = (typeof APP_RESOURCES)[number];
export type AppFrame = z.infer<typeof appFrameSchema>;
export type ServerToAppFrame = z.infer<typeof serverToAppFrameSchema>;
