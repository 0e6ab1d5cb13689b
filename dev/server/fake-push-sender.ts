import type { PushPayload, PushResult, PushSender } from '@foyerkey/server/features/alerts/push-sender';

export type PushBehavior = 'deliver' | 'fail' | 'hang' | 'unregister';

export interface RecordedPush {
  token: string;
  payload: PushPayload;
}

/** Records pushes instead of sending them, and fails on demand. */
export class FakePushSender implements PushSender {
  /** The pushes that were delivered. */
  readonly sends: RecordedPush[] = [];
  /** Every call of `send`, whatever its outcome. */
  readonly attempts: RecordedPush[] = [];
  readonly #listeners = new Set<(push: RecordedPush) => void>();
  readonly #behaviorByToken = new Map<string | undefined, PushBehavior>();
  readonly #hangingSends: ((error: Error) => void)[] = [];

  async send(token: string, payload: PushPayload): Promise<PushResult> {
    const push = { token, payload };
    this.attempts.push(push);
    const behavior = this.#behaviorByToken.get(token) ?? this.#behaviorByToken.get(undefined);
    if (behavior === 'fail') throw new Error('FakePushSender is set to fail');
    if (behavior === 'hang') return new Promise((_resolve, reject) => this.#hangingSends.push(reject));
    if (behavior === 'unregister') return 'unregistered';
    this.sends.push(push);
    for (const listener of this.#listeners) listener(push);
    return 'delivered';
  }

  /** Calls `listener` for each delivered push. Returns a function that removes it. */
  onSend(listener: (push: RecordedPush) => void): () => void {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  /** Sets the behavior for one token, or the default. Sends that were hanging fail. */
  setBehavior(behavior: PushBehavior, token?: string): void {
    this.#behaviorByToken.set(token, behavior);
    for (const reject of this.#hangingSends.splice(0)) reject(new Error('FakePushSender stopped hanging'));
  }

  listPayloads(token: string): PushPayload[] {
    return this.sends.filter((push) => push.token === token).map(({ payload }) => payload);
  }
}
