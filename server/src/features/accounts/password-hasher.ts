import { createHmac } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { ApiError } from '../../api-error';

const BCRYPT_COST = 12;
const MAX_THREAD_COUNT = 4;
const MAX_PENDING_HASH_COUNT = 200;
const THREAD_IDLE_TIMEOUT_MS = 30_000;

/** bcrypt reads only 72 bytes, so it gets a 44-byte digest of the whole password. NFC makes keyboards agree. */
function digestPassword(password: string): string {
  return createHmac('sha256', 'foyerkey-password').update(password.normalize('NFC')).digest('base64');
}

/** Runs bcrypt on worker threads, behind a bounded queue. */
export class PasswordHasher {
  readonly #pool = new Piscina({
    filename: new URL('./password-worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: Math.min(MAX_THREAD_COUNT, Math.max(1, availableParallelism() - 1)),
    idleTimeout: THREAD_IDLE_TIMEOUT_MS,
  });
  #pendingCount = 0;

  constructor(private readonly maxPendingCount: number = MAX_PENDING_HASH_COUNT) {}

  hashPassword(password: string): Promise<string> {
    return this.#runTask('hashDigest', { digest: digestPassword(password), cost: BCRYPT_COST });
  }

  /** Without a `passwordHash` it takes as long and returns false, so timing does not reveal whether an account exists. */
  async verifyPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
    if (passwordHash) return this.#runTask('verifyDigest', { digest: digestPassword(password), passwordHash });
    await this.hashPassword(password);
    return false;
  }

  stop(): Promise<void> {
    return this.#pool.destroy();
  }

  async #runTask<Result>(name: string, task: object): Promise<Result> {
    if (this.#pendingCount >= this.maxPendingCount) {
      throw new ApiError(
        'service_unavailable',
        `the password hashing queue is full (${this.maxPendingCount} requests)`,
      );
    }
    this.#pendingCount += 1;
    try {
      return await this.#pool.run(task, { name });
    } finally {
      this.#pendingCount -= 1;
    }
  }
}
