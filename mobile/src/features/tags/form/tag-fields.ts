import { idSchema, type Tag, tagLabelSchema } from '@foyerkey/protocol';
import { z } from 'zod';

/** Has the texts that the form shows, so that it needs no member list until the picker opens. */
const holderSchema = z.object({ userId: idSchema, displayName: z.string(), apartmentNumber: z.string() });

export const tagFieldsSchema = z.object({ label: tagLabelSchema, holder: holderSchema.nullable() });

export type Holder = z.infer<typeof holderSchema>;
export type TagFields = z.infer<typeof tagFieldsSchema>;

export const EMPTY_TAG_FIELDS: TagFields = { label: '', holder: null };

/** The label has passed the server's own schema by then, so only the holder can fail its validation. */
export const TAG_FIELD_ERRORS = {
  validation_failed: { name: 'holder', message: 'This person is no longer a member. Choose another holder.' },
} as const;

export function getHolder({ holderUserId, holderName, holderApartmentNumber }: Tag): Holder | null {
  if (!holderUserId) return null;
  return { userId: holderUserId, displayName: holderName ?? '', apartmentNumber: holderApartmentNumber ?? '' };
}
