import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../../api-error';
import type { Database } from '../../database/database';
import { throwQueryError } from '../../database/query-errors';
import { hashSecret } from '../../secrets';

const WINDOW_SECONDS = 600;

/** Limits attempts per key in a 10-minute window, across processes. Keys are stored hashed, as they hold personal data. */
export class Throttle {
  readonly #limiter: RateLimiterPostgres;

  constructor(
    database: Database,
    private readonly name: string,
    private readonly limit: number,
  ) {
    this.#limiter = new RateLimiterPostgres({
      storeClient: database.$client,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: name,
      points: limit,
      duration: WINDOW_SECONDS,
    });
  }

  /** Throws `rate_limited` for an attempt beyond the limit. */
  async countAttempt(key: string): Promise<void> {
    await this.#limiter.consume(hashSecret(key)).catch((rejection: RateLimiterRes | Error) => {
      throw rejection instanceof RateLimiterRes ? this.#createError(rejection) : throwQueryError(rejection);
    });
  }

  async assertBelowLimit(key: string): Promise<void> {
    const state = await this.#limiter.get(hashSecret(key)).catch(throwQueryError);
    if (state?.remainingPoints === 0) throw this.#createError(state);
  }

  async resetAttempts(key: string): Promise<void> {
    await this.#limiter.delete(hashSecret(key)).catch(throwQueryError);
  }

  #createError({ msBeforeNext }: RateLimiterRes): ApiError {
    return new ApiError('rate_limited', `limit of ${this.limit} ${this.name} in ${WINDOW_SECONDS} s reached`, {
      retryAfterMs: msBeforeNext,
    });
  }
}
