import { type ErrorResponse, HTTP_STATUS_BY_ERROR_CODE, SECOND_MS } from '@foyerkey/protocol';
import type { Context as HonoContext } from 'hono';
import { ApiError } from '../api-error';
import { FOREIGN_KEY_VIOLATION, getSqlState, isDatabaseUnavailable } from '../database/query-errors';

function mapError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (getSqlState(error) === FOREIGN_KEY_VIOLATION)
    return new ApiError('not_found', 'a referenced object was deleted during the request');
  if (isDatabaseUnavailable(error)) return new ApiError('service_unavailable', 'the database is unavailable');
  return new ApiError('internal_error', 'internal error; the server log has its cause under the X-Request-Id');
}

export function createErrorResponse(http: HonoContext, error: unknown): Response {
  const { code, message, details } = mapError(error);
  if (details.retryAfterMs !== undefined)
    http.header('Retry-After', String(Math.max(1, Math.ceil(details.retryAfterMs / SECOND_MS))));
  return http.json(
    { error: { code, message, units: details.units } } satisfies ErrorResponse,
    HTTP_STATUS_BY_ERROR_CODE[code],
  );
}
