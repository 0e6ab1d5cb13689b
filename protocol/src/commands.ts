import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

export const COMMAND_KINDS = ['open', 'enrol_tag', 'sync_tags'] as const;
export const ACTIVE_COMMAND_STATUSES = ['queued', 'sent'] as const;
export const COMMAND_STATUSES = [...ACTIVE_COMMAND_STATUSES, 'done', 'failed', 'expired'] as const;

/** The values of `error` that the server sets. A failed open otherwise carries the unit's own text. */
export type CommandError =
  | 'cancelled'
  | 'forbidden'
  | 'request_expired'
  | 'tag_already_added'
  | 'tag_uid_random'
  | 'tag_uid_unsupported'
  | 'unit_error';

export const commandSchema = z
  .object({
    id: idSchema,
    unitId: idSchema,
    kind: z.enum(COMMAND_KINDS),
    requestedBy: idSchema.nullable(),
    status: z.enum(COMMAND_STATUSES),
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
    completedAt: timestampSchema.nullable(),
    error: z.string().nullable(),
    /** The tag that an enrolment read. */
    maskedUid: z.string().nullable(),
    /** The tag that an enrolment was saved as. */
    tagId: idSchema.nullable(),
  })
  .meta({ id: 'Command' });

export const commandRequestSchema = z.object({
  kind: z.enum(['open', 'enrol_tag']),
  /** Becomes the command's id. A repeated request gets the same command. */
  commandId: idSchema.optional(),
  /** The last server time at which a new request may be accepted. */
  notAfter: timestampSchema.optional(),
});

export type Command = z.infer<typeof commandSchema>;
export type CommandStatus = Command['status'];
export type CommandRequest = z.infer<typeof commandRequestSchema>;

export function isCommandActive({ status }: Pick<Command, 'status'>): boolean {
  return ACTIVE_COMMAND_STATUSES.some((activeStatus) => activeStatus === status);
}
