import { createHmac } from 'node:crypto';
import { availableParallelism } from 'node:os';
import pLimit, { type LimitFunction } from 'p-limit';
import { Piscina } from 'piscina';
import { ApiError } from '../../api-error';

const BCRYPT_COST = 12;
const THREAD_IDLE_TIMEOUT_MS = 30_000;

interface HasherOptions {
  threadCount: number;
  /** The bound of the queue. One address gets at most half of what the others leave free. */
  capacity: number;
}

const DEFAULT_OPTIONS: HasherOptions = {
  // A larger share of the cores raises the tail latency of opens.
  threadCount: Math.min(4, Math.ceil(availableParallelism() / 4)),
  capacity: 400,
};

/** bcrypt reads only 72 bytes, so it gets a 44-byte digest of the whole password, in one Unicode normalization form. */
function digestPassword(password: string): string {
  return createHmac('sha256', 'foyerkey-password').update(password.normalize('NFC')).digest('base64');
}

/** Runs bcrypt on worker threads, behind a bounded queue that client addresses share in turn. */
export class PasswordHasher {
  readonly #pool: Piscina;
  readonly #queueByAddress = new Map<string, { runLimited: LimitFunction; pendingCount: number }>();
  #pendingCount = 0;

  constructor(private readonly options: HasherOptions = DEFAULT_OPTIONS) {
    this.#pool = new Piscina({
      filename: new URL('./password-worker.js', import.meta.url).href,
      minThreads: 0,
      maxThreads: options.threadCount,
      idleTimeout: THREAD_IDLE_TIMEOUT_MS,
    });
  }

  hashPassword(address: string, password: string): Promise<string> {
    return this.#runTask(address, 'hashDigest', { digest: digestPassword(password), cost: BCRYPT_COST });
  }

  /** Without a `passwordHash` it takes as long and returns false, so timing does not reveal whether an account exists. */
  async verifyPassword(address: string, password: string, passwordHash: string | undefined): Promise<boolean> {
    if (passwordHash) return this.#runTask(address, 'verifyDigest', { digest: digestPassword(password), passwordHash });
    await this.hashPassword(address, password);
    return false;
  }

  stop(): Promise<void> {
    return this.#pool.destroy();
  }

  async #runTask<Result>(address: string, name: string, task: object): Promise<Result> {
    const queue = this.#queueByAddress.get(address) ?? {
      runLimited: pLimit(this.options.threadCount),
      pendingCount: 0,
    };
    if (this.#pendingCount + queue.pendingCount >= this.options.capacity) {
      throw new ApiError('service_unavailable', `the password hashing queue is full (${this.#pendingCount} requests)`);
    }
    this.#queueByAddress.set(address, queue);
    queue.pendingCount += 1;
    this.#pendingCount += 1;
    try {
      return await queue.runLimited(() => this.#pool.run(task, { name }));
    } finally {
      queue.pendingCount -= 1;
      this.#pendingCount -= 1;
      if (queue.pendingCount === 0) this.#queueByAddress.delete(address);
    }
  }
}
