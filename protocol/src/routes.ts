import { z } from 'zod';
import { commandRequestSchema, commandSchema } from './commands';
import { eventDetailSchema, eventPageSchema, eventQuerySchema } from './events';
import { timestampSchema } from './fields';
import { claimRequestSchema, memberSchema, membershipSchema, ownMembershipSchema } from './memberships';
import { pushRegistrationSchema, pushStatusSchema } from './push';
import type { RouteDefinition } from './route-definition';
import { addTagRequestSchema, tagSchema, updateTagRequestSchema } from './tags';
import { renameUnitRequestSchema, unitSchema, unitSummarySchema } from './units';
import {
  changePasswordRequestSchema,
  loginRequestSchema,
  registerRequestSchema,
  resetPasswordRequestSchema,
  sessionResponseSchema,
  updateUserRequestSchema,
  userSchema,
} from './users';

const meResponseSchema = z.object({
  user: userSchema,
  memberships: z.array(ownMembershipSchema),
  pushStatus: pushStatusSchema,
  serverTime: timestampSchema,
});
const commandResponseSchema = z.object({ command: commandSchema });
const tagResponseSchema = z.object({ tag: tagSchema });

const membershipDecision = {
  method: 'POST',
  response: z.object({ membership: membershipSchema }),
  statuses: [200],
  errorCodes: ['invalid_membership_status'],
} as const;

/** The HTTP API. The server's router, `/openapi.json` and the app's client all derive from this table. */
export const routes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the database answers',
    isPublic: true,
    response: z.object({ status: z.literal('ok'), serverTime: timestampSchema }),
    statuses: [200],
  },

  registerUser: {
    method: 'POST',
    path: '/auth/register',
    summary: 'Create an account and sign in',
    isPublic: true,
    body: registerRequestSchema,
    response: sessionResponseSchema,
    statuses: [201],
    errorCodes: ['email_already_registered'],
  },
  logIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    isPublic: true,
    body: loginRequestSchema,
    response: sessionResponseSchema,
    statuses: [200],
    errorCodes: ['invalid_credentials'],
  },
  logOut: { method: 'POST', path: '/auth/logout', summary: 'End this session', statuses: [204] },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset-password',
    summary: "Set a password with the operator's reset code, and end every session",
    isPublic: true,
    body: resetPasswordRequestSchema,
    statuses: [204],
    errorCodes: ['invalid_reset_code'],
  },

  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'Get the caller and their memberships',
    response: meResponseSchema,
    statuses: [200],
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the display name or the alert preference',
    body: updateUserRequestSchema,
    response: z.object({ user: userSchema }),
    statuses: [200],
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    summary: 'Change the password, and end every other session',
    body: changePasswordRequestSchema,
    statuses: [204],
    errorCodes: ['invalid_password'],
  },
  registerPushToken: {
    method: 'PUT',
    path: '/me/push-token',
    summary: "Set this session's push token",
    body: pushRegistrationSchema,
    statuses: [204],
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account',
    statuses: [204],
    errorCodes: ['admin_transfer_required'],
  },

  claimUnit: {
    method: 'POST',
    path: '/units/claim',
    summary: 'Become the admin of an unclaimed unit, or request to join a claimed one',
    body: claimRequestSchema,
    response: z.object({ membership: ownMembershipSchema }),
    statuses: [200],
    errorCodes: ['invalid_claim'],
  },
  renameUnit: {
    method: 'PATCH',
    path: '/units/:unitId',
    summary: 'Rename a unit (admin)',
    body: renameUnitRequestSchema,
    response: z.object({ unit: unitSchema }),
    statuses: [200],
  },
  getUnitSummary: {
    method: 'GET',
    path: '/units/:unitId/summary',
    summary: "Get a unit's last event and what needs the caller's attention",
    response: z.object({ summary: unitSummarySchema }),
    statuses: [200],
  },
  sendTestAlert: {
    method: 'POST',
    path: '/units/:unitId/test-alert',
    summary: 'Send a test push to this session alone',
    statuses: [204],
    errorCodes: ['push_unavailable'],
  },

  listMembers: {
    method: 'GET',
    path: '/units/:unitId/members',
    summary: 'List pending, approved and rejected members, oldest request first (admin)',
    response: z.object({ members: z.array(memberSchema) }),
    statuses: [200],
  },
  approveMembership: {
    ...membershipDecision,
    path: '/members/:membershipId/approve',
    summary: 'Approve a pending or rejected request (admin)',
  },
  rejectMembership: {
    ...membershipDecision,
    path: '/members/:membershipId/reject',
    summary: 'Reject a pending request (admin)',
  },
  transferAdmin: {
    ...membershipDecision,
    path: '/members/:membershipId/transfer-admin',
    summary: 'Make an approved resident the admin (admin)',
  },
  deleteMembership: {
    method: 'DELETE',
    path: '/members/:membershipId',
    summary: "Cancel one's own request, leave, or remove a member (admin)",
    query: z.object({ keepTags: z.stringbool().optional() }),
    statuses: [204],
    errorCodes: ['admin_transfer_required', 'invalid_membership_status'],
  },

  createCommand: {
    method: 'POST',
    path: '/units/:unitId/commands',
    summary: 'Open the door (200, once the command ends) or start an enrolment (202, admin)',
    body: commandRequestSchema,
    response: commandResponseSchema,
    statuses: [200, 202],
    errorCodes: ['unit_offline', 'request_expired', 'command_id_conflict', 'enrolment_active'],
  },
  getCommand: {
    method: 'GET',
    path: '/commands/:commandId',
    summary: 'Get a command (its requester)',
    response: commandResponseSchema,
    statuses: [200],
  },
  cancelEnrolment: {
    method: 'DELETE',
    path: '/commands/:commandId',
    summary: 'Cancel an enrolment (its requester)',
    statuses: [204],
    errorCodes: ['invalid_enrolment_status'],
  },

  listTags: {
    method: 'GET',
    path: '/units/:unitId/tags',
    summary: 'List tags, newest first (admin)',
    response: z.object({ tags: z.array(tagSchema), isSynced: z.boolean() }),
    statuses: [200],
  },
  addTag: {
    method: 'POST',
    path: '/units/:unitId/tags',
    summary: 'Save the tag that an enrolment read (admin)',
    body: addTagRequestSchema,
    response: tagResponseSchema,
    statuses: [201],
    errorCodes: ['tag_already_added', 'tag_limit_reached', 'invalid_enrolment_status'],
  },
  updateTag: {
    method: 'PATCH',
    path: '/units/:unitId/tags/:tagId',
    summary: "Change a tag's label, holder or review flag (admin)",
    body: updateTagRequestSchema,
    response: tagResponseSchema,
    statuses: [200],
  },
  removeTag: { method: 'DELETE', path: '/units/:unitId/tags/:tagId', summary: 'Remove a tag (admin)', statuses: [204] },

  listEvents: {
    method: 'GET',
    path: '/units/:unitId/events',
    summary: 'List events, newest first, 50 per page',
    query: eventQuerySchema,
    response: eventPageSchema,
    statuses: [200],
  },
  getEvent: {
    method: 'GET',
    path: '/events/:eventId',
    summary: 'Get an event',
    response: eventDetailSchema,
    statuses: [200],
  },
  acknowledgeAlert: {
    method: 'POST',
    path: '/events/:eventId/acknowledge',
    summary: 'Acknowledge an alert and those merged with it',
    response: eventDetailSchema,
    statuses: [200],
  },
} as const satisfies Record<string, RouteDefinition>;

export type Routes = typeof routes;
export type RouteName = keyof Routes;
export type MeResponse = z.infer<typeof meResponseSchema>;
