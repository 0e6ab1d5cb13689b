import { z } from 'zod';
import { normalizeCode } from './codes';
import {
  MAX_APARTMENT_NUMBER_LENGTH,
  MAX_CODE_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_TAG_LABEL_LENGTH,
  MAX_UNIT_LABEL_LENGTH,
  MIN_PASSWORD_LENGTH,
} from './limits';

// With the u flag, this range matches only unpaired surrogates.
const UNPAIRED_SURROGATE_PATTERN = /[\ud800-\udfff]/u;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/;

/**
 * Limits `schema` to storable text of `minimum` to `maximum` code points. The issues have zod's standard codes and no
 * message, so a form words them with its own error map.
 */
function limitText(schema: z.ZodString, minimum: number, maximum: number): z.ZodString {
  return schema
    .check(({ value: input, issues }) => {
      const length = [...input].length;
      if (length < minimum) issues.push({ code: 'too_small', origin: 'string', inclusive: true, minimum, input });
      if (length > maximum) issues.push({ code: 'too_big', origin: 'string', inclusive: true, maximum, input });
      if (input.includes('\0') || UNPAIRED_SURROGATE_PATTERN.test(input)) {
        issues.push({ code: 'invalid_format', format: 'text: contains NUL or an unpaired surrogate', input });
      }
    })
    .meta({ minLength: minimum, maxLength: maximum });
}

export function createTextSchema(minimum: number, maximum: number): z.ZodString {
  return limitText(z.string().trim(), minimum, maximum);
}

export const idSchema = z.guid().toLowerCase();
export const timestampSchema = z.iso.datetime({ offset: true });

export const displayNameSchema = createTextSchema(1, MAX_DISPLAY_NAME_LENGTH);
export const emailSchema = createTextSchema(1, MAX_EMAIL_LENGTH).toLowerCase().regex(EMAIL_PATTERN);
/** Not trimmed: every character of a password counts. */
export const newPasswordSchema = limitText(z.string(), MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH);
export const currentPasswordSchema = limitText(z.string(), 1, MAX_PASSWORD_LENGTH);
export const apartmentNumberSchema = createTextSchema(1, MAX_APARTMENT_NUMBER_LENGTH);
export const unitLabelSchema = createTextSchema(1, MAX_UNIT_LABEL_LENGTH);
export const tagLabelSchema = createTextSchema(1, MAX_TAG_LABEL_LENGTH);
/** A serial, claim secret or reset code as typed; parses to its canonical form. */
export const codeSchema = createTextSchema(1, MAX_CODE_LENGTH).overwrite(normalizeCode);
