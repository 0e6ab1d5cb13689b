import { z } from 'zod';
import { createTextSchema, timestampSchema } from './fields';
import { MAX_DEVICE_TEXT_LENGTH } from './limits';
import { doorStateSchema } from './units';

export const UNIT_CHANNEL_PATH = '/channels/unit';
export const UNIT_PROTOCOL_VERSION = 1;
export const UNIT_CLOSE_CODES = { helloTimeout: 4408, replaced: 4409, unsupportedVersion: 4426 } as const;
export const UNIT_EVENT_TYPES = ['tag_open', 'tag_denied', 'unauthorised_entry', 'door_open_timeout'] as const;

// Ids keep their case, since `ack` echoes them.
const reportIdSchema = z.guid();
const deviceTextSchema = createTextSchema(0, MAX_DEVICE_TEXT_LENGTH);
const tagListHashSchema = deviceTextSchema.toLowerCase();
const uptimeSchema = z.number().min(0).max(Number.MAX_SAFE_INTEGER);
const statusShape = { uptimeMs: uptimeSchema, doorState: doorStateSchema, tagListHash: tagListHashSchema };

/** Frames from a unit. An unusable optional field of a report is dropped, so that the report is still stored. */
export const unitFrameSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('hello'),
    protocolVersion: z.literal(UNIT_PROTOCOL_VERSION),
    firmwareVersion: deviceTextSchema,
    ...statusShape,
  }),
  z.object({ type: z.literal('heartbeat'), ...statusShape }),
  z.object({
    type: z.literal('command_result'),
    commandId: reportIdSchema,
    status: z.enum(['done', 'failed']),
    error: deviceTextSchema.optional().catch(undefined),
    uid: deviceTextSchema.optional().catch(undefined),
    tagListHash: tagListHashSchema.optional().catch(undefined),
  }),
  z.object({
    type: z.literal('event'),
    eventId: reportIdSchema,
    eventType: z.enum(UNIT_EVENT_TYPES),
    occurredAt: timestampSchema.nullish().catch(null),
    uid: deviceTextSchema.optional().catch(undefined),
  }),
]);

const commandShape = { type: z.literal('command'), commandId: reportIdSchema };

/** Frames to a unit. */
export const serverToUnitFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('heartbeat_ack'), serverTime: timestampSchema }),
  z.discriminatedUnion('kind', [
    z.object({ ...commandShape, kind: z.enum(['open', 'enrol_tag']), deadlineUptimeMs: z.number() }),
    z.object({ ...commandShape, kind: z.literal('sync_tags'), uids: z.array(z.string()) }),
  ]),
  z.object({ type: z.literal('cancel_command'), commandId: reportIdSchema }),
  z.object({ type: z.literal('ack'), reportId: reportIdSchema }),
  z.object({
    type: z.literal('error'),
    code: z.literal('invalid_frame'),
    message: z.string(),
    reportId: z.string().optional(),
  }),
]);

export type UnitFrame = z.infer<typeof unitFrameSchema>;
export type HeartbeatFrame = Extract<UnitFrame, { type: 'hello' | 'heartbeat' }>;
export type CommandResultFrame = Extract<UnitFrame, { type: 'command_result' }>;
export type EventFrame = Extract<UnitFrame, { type: 'event' }>;
export type UnitEventType = EventFrame['eventType'];
export type ServerToUnitFrame = z.infer<typeof serverToUnitFrameSchema>;
export type CommandFrame = Extract<ServerToUnitFrame, { type: 'command' }>;
