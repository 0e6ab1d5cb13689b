import type { RouteBody, Routes, SessionResponse } from '@foyerkey/protocol';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import { ApiError } from '../../api-error';
import { getTimestamp } from '../../clock';
import { type Context, runTransaction, type TransactionContext } from '../../context';
import { sessions, users } from '../../database/schema';
import type { PasswordHasher } from './password-hasher';
import { matchResetCode } from './reset-codes';
import { createSession, revokeSessions, type Session } from './sessions';
import { Throttle } from './throttle';
import { findUserByEmail, getUser } from './user-queries';

/** Per account and address together, so that a stranger elsewhere cannot lock a resident out. */
const MAX_GUESS_COUNT = 10;
/** Per address: enough for 200 residents behind one router to register, sign in and mistype. */
const MAX_ADDRESS_REQUEST_COUNT = 1_000;

async function startSession(context: TransactionContext, userId: string): Promise<SessionResponse> {
  return { sessionToken: await createSession(context, userId), user: await getUser(context.transaction, userId) };
}

/** Registration, sign-in and password changes, with their throttles. `address` is the client's network address. */
export class CredentialService {
  readonly #addressRequests: Throttle;
  readonly #passwordGuesses: Throttle;
  readonly #resetCodeGuesses: Throttle;

  constructor(
    private readonly context: Context,
    private readonly hasher: PasswordHasher,
  ) {
    this.#addressRequests = new Throttle(context.database, 'credential requests', MAX_ADDRESS_REQUEST_COUNT);
    this.#passwordGuesses = new Throttle(context.database, 'password attempts', MAX_GUESS_COUNT);
    this.#resetCodeGuesses = new Throttle(context.database, 'reset code attempts', MAX_GUESS_COUNT);
  }

  async registerUser(
    address: string,
    { displayName, email, password }: RouteBody<Routes['registerUser']>,
  ): Promise<SessionResponse> {
    await this.#addressRequests.countAttempt(address);
    const passwordHash = await this.hasher.hashPassword(address, password);
    return runTransaction(this.context, async (context) => {
      const [user] = await context.transaction
        .insert(users)
        .values({ displayName, email, passwordHash, createdAt: getTimestamp(context.clock) })
        .onConflictDoNothing()
        .returning({ id: users.id });
      if (!user) throw new ApiError('email_already_registered', 'an account with this email exists');
      return startSession(context, user.id);
    });
  }

  async logIn(address: string, { email, password }: RouteBody<Routes['logIn']>): Promise<SessionResponse> {
    const userCondition = await this.#verifyPassword(address, email, password);
    const response =
      userCondition &&
      (await runTransaction(this.context, async (context) => {
        // The lock makes a concurrent password change either refuse this sign-in or revoke its session.
        const [user] = await context.transaction.select({ id: users.id }).from(users).where(userCondition).for('share');
        return user && startSession(context, user.id);
      }));
    if (!response) throw new ApiError('invalid_credentials', 'email and password match no account');
    return response;
  }

  async changePassword(
    address: string,
    session: Session,
    { currentPassword, password }: RouteBody<Routes['changePassword']>,
  ): Promise<void> {
    const { email } = await getUser(this.context.database, session.userId);
    const userCondition = await this.#verifyPassword(address, email, currentPassword);
    const isChanged =
      userCondition && (await this.#replacePassword(address, userCondition, password, ne(sessions.id, session.id)));
    if (!isChanged) throw new ApiError('invalid_password', 'currentPassword is wrong');
  }

  async resetPassword(
    address: string,
    { email, resetCode, password }: RouteBody<Routes['resetPassword']>,
  ): Promise<void> {
    const guessKey = await this.#countGuess(this.#resetCodeGuesses, address, email);
    const userCondition = matchResetCode(this.context.clock, email, resetCode);
    const isReset =
      (await this.context.database.$count(users, userCondition)) > 0 &&
      (await this.#replacePassword(address, userCondition, password));
    if (!isReset) throw new ApiError('invalid_reset_code', 'resetCode is wrong, used or expired');
    // Someone who forgot the password has probably used up the attempts.
    await this.#passwordGuesses.resetAttempts(guessKey);
  }

  /** Counts before the check, so that parallel guesses are limited too. Returns the throttle's key. */
  async #countGuess(throttle: Throttle, address: string, email: string): Promise<string> {
    const guessKey = `${address} ${email}`;
    await this.#addressRequests.assertBelowLimit(address);
    // An attempt that is refused here uses none of the allowance that the address's other users share.
    await throttle.countAttempt(guessKey);
    await this.#addressRequests.countAttempt(address);
    return guessKey;
  }

  /** Returns a condition that matches the user's row until its password changes, or undefined for a wrong password. */
  async #verifyPassword(address: string, email: string, password: string): Promise<SQL | undefined> {
    const guessKey = await this.#countGuess(this.#passwordGuesses, address, email);
    const user = await findUserByEmail(this.context.database, email);
    if (!(await this.hasher.verifyPassword(address, password, user?.passwordHash)) || !user) return undefined;
    await this.#passwordGuesses.resetAttempts(guessKey);
    return and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash));
  }

  /** Returns false when no user matches `userCondition` any more. */
  async #replacePassword(
    address: string,
    userCondition: SQL,
    password: string,
    revokedSessions?: SQL,
  ): Promise<boolean> {
    const passwordHash = await this.hasher.hashPassword(address, password);
    return runTransaction(this.context, async (context) => {
      const [user] = await context.transaction
        .update(users)
        .set({ passwordHash, resetCodeHash: null, resetCodeExpiresAt: null })
        .where(userCondition)
        .returning({ id: users.id });
      if (user) await revokeSessions(context, user.id, revokedSessions);
      return user !== undefined;
    });
  }
}
