import { z } from 'zod';
import {
  codeSchema,
  currentPasswordSchema,
  displayNameSchema,
  emailSchema,
  idSchema,
  newPasswordSchema,
  timestampSchema,
} from './fields';

export const DELETED_USER_NAME = 'Deleted user';

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    /** The token that any of the user's sessions registered last. */
    pushToken: z.string().nullable(),
    alertsEnabled: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });

export const sessionResponseSchema = z.object({ sessionToken: z.string(), user: userSchema });

export const registerRequestSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});
export const loginRequestSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export const resetPasswordRequestSchema = z.object({
  email: emailSchema,
  resetCode: codeSchema,
  password: newPasswordSchema,
});
export const changePasswordRequestSchema = z.object({
  currentPassword: currentPasswordSchema,
  password: newPasswordSchema,
});
export const updateUserRequestSchema = z.object({
  displayName: displayNameSchema.optional(),
  alertsEnabled: z.boolean().optional(),
});

export type User = z.infer<typeof userSchema>;
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
