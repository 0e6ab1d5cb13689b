import { parseJson, UNIT_PROTOCOL_VERSION, type UnitFrame, unitFrameSchema } from '@foyerkey/protocol';
import { z } from 'zod';
import { describeIssues } from '../api-error';

export type ParsedUnitFrame =
  | UnitFrame
  | { type: 'unknown_type' }
  | { type: 'unsupported_version' }
  | { type: 'invalid_frame'; message: string; reportId?: string };

const KNOWN_FRAME_TYPES = new Set<string>(unitFrameSchema.options.map(({ shape }) => shape.type.value));

const optionalTextSchema = z.string().optional().catch(undefined);
const envelopeSchema = z.object({
  type: z.string(),
  protocolVersion: z.unknown().optional(),
  commandId: optionalTextSchema,
  eventId: optionalTextSchema,
});

/** `text` is null for a binary frame. */
export function parseUnitFrame(text: string | null): ParsedUnitFrame {
  const value = text === null ? undefined : parseJson(text);
  const result = unitFrameSchema.safeParse(value);
  if (result.success) return result.data;
  const envelope = envelopeSchema.safeParse(value).data;
  if (!envelope)
    return { type: 'invalid_frame', message: 'frame must be a text frame holding a JSON object with a string type' };
  if (!KNOWN_FRAME_TYPES.has(envelope.type)) return { type: 'unknown_type' };
  if (envelope.type === 'hello' && envelope.protocolVersion !== UNIT_PROTOCOL_VERSION)
    return { type: 'unsupported_version' };
  const reportId = envelope.type === 'event' ? envelope.eventId : envelope.commandId;
  return { type: 'invalid_frame', message: describeIssues(result.error), reportId };
}
