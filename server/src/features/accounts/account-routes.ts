import { routes } from '@foyerkey/protocol';
import { eq } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context';
import { sessions } from '../../database/schema';
import { implementRoute, type RouteHandler } from '../../http/route-handler';
import { CredentialService } from './credential-service';
import { deleteAccount } from './delete-account';
import type { PasswordHasher } from './password-hasher';
import { getProfile, updateProfile } from './profile';
import { registerPushToken } from './push-tokens';
import { revokeSessions } from './sessions';

export function createAccountRoutes(context: Context, hasher: PasswordHasher): RouteHandler[] {
  const credentials = new CredentialService(context, hasher);
  return [
    implementRoute(routes.registerUser, ({ getClientAddress, body }) =>
      credentials.registerUser(getClientAddress(), body),
    ),
    implementRoute(routes.logIn, ({ getClientAddress, body }) => credentials.logIn(getClientAddress(), body)),
    implementRoute(routes.resetPassword, ({ getClientAddress, body }) =>
      credentials.resetPassword(getClientAddress(), body),
    ),
    implementRoute(routes.changePassword, ({ getClientAddress, session, body }) =>
      credentials.changePassword(getClientAddress(), session, body),
    ),
    implementRoute(routes.logOut, ({ session }) =>
      runTransaction(context, (context) => revokeSessions(context, session.userId, eq(sessions.id, session.id))),
    ),
    implementRoute(routes.getMe, ({ session }) => getProfile(context, session)),
    implementRoute(routes.updateMe, async ({ session, body }) => ({
      user: await updateProfile(context, session.userId, body),
    })),
    implementRoute(routes.registerPushToken, ({ session, body }) => registerPushToken(context, session.id, body)),
    implementRoute(routes.deleteMe, ({ session }) => deleteAccount(context, session.userId)),
  ];
}
