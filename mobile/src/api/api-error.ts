import type { ErrorCode, ErrorResponse } from '@foyerkey/protocol';

/** `no_response` is a timeout or a network failure; `invalid_response` is a body that failed its schema. */
export type ApiErrorCode = ErrorCode | 'no_response' | 'invalid_response';

interface ApiErrorDetails {
  status?: number;
  units?: ErrorResponse['error']['units'];
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly details: ApiErrorDetails;

  constructor(code: ApiErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function getErrorCode(error: unknown): ApiErrorCode | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

/** True when the server refused the request with a 4xx, so it had no effect. Any other failure is worth a retry. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.code !== 'invalid_response' && (error.details.status ?? 500) < 500;
}

const MESSAGES_BY_CODE: Partial<Record<ApiErrorCode, string>> = {
  no_response: "Couldn't reach Foyerkey. Check your connection.",
  unauthenticated: 'Please sign in again.',
  forbidden: "You don't have permission to do that.",
  not_found: "That's no longer available.",
  validation_failed: "That wasn't accepted. Check what you entered.",
  payload_too_large: "That's too much text. Shorten it and try again.",
  rate_limited: 'Too many attempts. Wait a little, then try again.',
  service_unavailable: 'Foyerkey is unavailable right now.',
  unit_offline: 'Unit offline.',
  invalid_membership_status: 'That has just been changed by someone else.',
  admin_transfer_required: 'Make another member the administrator first.',
};

/** Returns the user's words for a failure that has no more specific text. */
export function describeError(error: unknown): string {
  const code = getErrorCode(error);
  return (code && MESSAGES_BY_CODE[code]) ?? 'Something went wrong.';
}
