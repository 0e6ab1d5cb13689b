import { z } from 'zod';
import { apartmentNumberSchema, codeSchema, createTextSchema, idSchema, timestampSchema } from './fields';
import { MAX_UNIT_LABEL_LENGTH } from './limits';
import { doorStateSchema } from './units';

export const MEMBERSHIP_ROLES = ['admin', 'resident'] as const;
export const MEMBERSHIP_STATUSES = ['pending', 'approved', 'rejected', 'removed'] as const;

const membershipShape = {
  id: idSchema,
  unitId: idSchema,
  userId: idSchema,
  role: z.enum(MEMBERSHIP_ROLES),
  status: z.enum(MEMBERSHIP_STATUSES),
  apartmentNumber: z.string(),
  /** Six digits that the requester and the admin compare in person. Each new request gets a new one. */
  verificationCode: z.string(),
  requestedAt: timestampSchema,
  decidedAt: timestampSchema.nullable(),
  /** Equals `userId` when the member left. A user who is not approved is never told another user's id. */
  decidedBy: idSchema.nullable(),
};

export const membershipSchema = z.object(membershipShape).meta({ id: 'Membership' });

/** A membership as the unit's admin sees it. */
export const memberSchema = z
  .object({ ...membershipShape, displayName: z.string(), email: z.string() })
  .meta({ id: 'Member' });

/** A membership as its user sees it. `online` and `doorState` are present only when it is approved. */
export const ownMembershipSchema = z
  .object({
    ...membershipShape,
    unit: z.object({
      id: idSchema,
      label: z.string(),
      online: z.boolean().optional(),
      doorState: doorStateSchema.optional(),
    }),
  })
  .meta({ id: 'OwnMembership' });

export const claimRequestSchema = z.object({
  serial: codeSchema,
  claimSecret: codeSchema,
  apartmentNumber: apartmentNumberSchema,
  /** Used only when the caller becomes the admin. Empty means absent. */
  label: createTextSchema(0, MAX_UNIT_LABEL_LENGTH).nullish(),
});

export type Membership = z.infer<typeof membershipSchema>;
export type MembershipRole = Membership['role'];
export type MembershipStatus = Membership['status'];
export type Member = z.infer<typeof memberSchema>;
export type OwnMembership = z.infer<typeof ownMembershipSchema>;
