import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invalid_claim: 400,
  invalid_reset_code: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  forbidden: 403,
  invalid_password: 403,
  not_found: 404,
  admin_transfer_required: 409,
  command_id_conflict: 409,
  email_already_registered: 409,
  enrolment_active: 409,
  invalid_enrolment_status: 409,
  invalid_membership_status: 409,
  push_unavailable: 409,
  request_expired: 409,
  tag_already_added: 409,
  tag_limit_reached: 409,
  unit_offline: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z
  .object({
    error: z.object({
      // A string, so that an installed app can parse a code that a later server adds.
      code: z.string(),
      message: z.string(),
      /** With `admin_transfer_required`: the units that need another admin first. */
      units: z.array(z.object({ id: z.guid(), label: z.string() })).optional(),
    }),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
