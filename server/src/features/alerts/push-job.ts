import { idSchema, pushDataSchema, timestampSchema } from '@foyerkey/protocol';
import { z } from 'zod';

export const PUSH_TASK_NAME = 'send_push';

/** One push to one session. It holds ids only: the token and texts are read when it is sent. */
export const pushJobSchema = z.object({
  sessionId: idSchema,
  data: pushDataSchema,
  createdAt: timestampSchema,
  /** When a delayed alert occurred. */
  delayedSince: timestampSchema.optional(),
  failureCount: z.int(),
});

export type PushJob = z.infer<typeof pushJobSchema>;
