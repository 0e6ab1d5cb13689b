import { z } from 'zod';
import { idSchema, tagLabelSchema, timestampSchema } from './fields';

export const TAG_SYNC_STATUSES = ['synced', 'add_pending', 'remove_pending'] as const;

export const tagSchema = z
  .object({
    id: idSchema,
    unitId: idSchema,
    maskedUid: z.string(),
    label: z.string(),
    holderUserId: idSchema.nullable(),
    holderName: z.string().nullable(),
    holderApartmentNumber: z.string().nullable(),
    syncStatus: z.enum(TAG_SYNC_STATUSES),
    needsReview: z.boolean(),
    createdAt: timestampSchema,
    createdBy: idSchema.nullable(),
    lastUsedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Tag' });

export const addTagRequestSchema = z.object({
  commandId: idSchema,
  label: tagLabelSchema,
  holderUserId: idSchema.nullish(),
});

/** An absent field is left unchanged, and a null `holderUserId` clears the holder. */
export const updateTagRequestSchema = z.object({
  label: tagLabelSchema.optional(),
  holderUserId: idSchema.nullish(),
  needsReview: z.boolean().optional(),
});

export type Tag = z.infer<typeof tagSchema>;
