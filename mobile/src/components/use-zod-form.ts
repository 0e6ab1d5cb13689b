import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, type UseFormReturn, useForm } from 'react-hook-form';
import type { z } from 'zod';

/** Words an issue of the protocol's schemas for the user. A message set on the schema itself takes precedence. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_small')
    return Number(issue.minimum) > 1 ? `Use at least ${issue.minimum} characters.` : 'Fill in this field.';
  if (issue.code === 'too_big') return `Use at most ${issue.maximum} characters.`;
  if (issue.path?.at(-1) === 'email') return 'Enter an e-mail address like name@example.com.';
  if (issue.code === 'invalid_format') return "This contains a character that can't be saved. Type it again.";
  return 'Check this field.';
}

/** A form that validates with the same schema as the server. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({ resolver: zodResolver(schema, { error: describeIssue }), defaultValues });
}
