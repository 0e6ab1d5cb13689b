import type { ErrorCode, ErrorResponse } from '@foyerkey/protocol';
import type { z } from 'zod';

interface ApiErrorDetails {
  retryAfterMs?: number;
  units?: ErrorResponse['error']['units'];
}

/** A refusal that the caller is told about, by `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
  }
}

export function describeIssues({ issues }: z.ZodError): string {
  return issues.map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message)).join('; ');
}
