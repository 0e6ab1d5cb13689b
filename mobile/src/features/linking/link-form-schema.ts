import { claimRequestSchema, LINK_CODE_LENGTH, normalizeCode, parseLinkCode } from '@foyerkey/protocol';
import { z } from 'zod';

function describeInvalidCode(text: string): string {
  const code = normalizeCode(text);
  if (/[^0-9A-Z]/.test(code)) return 'The code has only letters and digits.';
  return `The code has ${LINK_CODE_LENGTH} letters and digits. You entered ${code.length}.`;
}

const linkCodeSchema = z.string().transform((text, context) => {
  const credentials = parseLinkCode(text);
  if (!credentials) context.addIssue({ code: 'custom', message: describeInvalidCode(text) });
  return credentials ?? z.NEVER;
});

/** Parses the form into the body of a claim. */
export const linkFormSchema = claimRequestSchema
  .pick({ apartmentNumber: true, label: true })
  .extend({ code: linkCodeSchema })
  .transform(({ code, ...details }) => ({ ...code, ...details }));
