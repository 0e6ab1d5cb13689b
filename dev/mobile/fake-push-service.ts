import type {
  PushHandler,
  PushPermission,
  PushService,
  Unsubscribe,
} from '@foyerkey/mobile/src/features/alerts/push-service';
import type { PushData } from '@foyerkey/protocol';

export interface FakePushOptions {
  token: string;
  permission: PushPermission;
  /** The user's answer to the system's prompt. */
  promptResult: PushPermission;
  /** While true, `register` rejects, as it does in a build without push credentials. */
  isRegistrationFailing: boolean;
  /** The push whose tap launched the app. */
  launchPush: PushData | null;
}

declare global {
  var fakePushOptions: Partial<FakePushOptions> | undefined;
  var fakePushService: FakePushService;
}

function addHandler<Handler>(handlers: Set<Handler>, handler: Handler): Unsubscribe {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

/** Records what the app asks of it, and fires pushes and fails on demand. */
export class FakePushService implements PushService {
  readonly device = { platform: 'web', deviceName: 'FakePushService' } as const;
  /** May be changed at any time. */
  readonly options: FakePushOptions;
  /** `receivedPushes` holds the pushes for which an `onReceive` handler fired. */
  readonly record = { registerCount: 0, promptCount: 0, receivedPushes: [] as PushData[] };
  readonly #receiveHandlers = new Set<PushHandler>();
  readonly #openHandlers = new Set<PushHandler>();
  readonly #tokenHandlers = new Set<() => void>();

  constructor(options: Partial<FakePushOptions> = {}) {
    this.options = {
      token: `fake-${Math.random().toString(36).slice(2)}`,
      permission: 'granted',
      promptResult: 'granted',
      isRegistrationFailing: false,
      launchPush: null,
      ...options,
    };
  }

  async register(): Promise<string> {
    this.record.registerCount += 1;
    if (this.options.isRegistrationFailing) throw new Error('FakePushService is set to fail');
    return this.options.token;
  }

  async getPermission(): Promise<PushPermission> {
    return this.options.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    this.record.promptCount += 1;
    if (this.options.permission === 'requestable') this.options.permission = this.options.promptResult;
    return this.options.permission;
  }

  onReceive(handler: PushHandler): Unsubscribe {
    return addHandler(this.#receiveHandlers, handler);
  }

  onOpen(handler: PushHandler): Unsubscribe {
    const { launchPush } = this.options;
    this.options.launchPush = null;
    if (launchPush) handler(launchPush);
    return addHandler(this.#openHandlers, handler);
  }

  onTokenChange(handler: () => void): Unsubscribe {
    return addHandler(this.#tokenHandlers, handler);
  }

  /** A push arrives while the app is in the foreground. */
  receivePush(data: PushData): void {
    if (this.#receiveHandlers.size > 0) this.record.receivedPushes.push(data);
    for (const handler of this.#receiveHandlers) handler(data);
  }

  /** The user taps a push. */
  openPush(data: PushData): void {
    for (const handler of this.#openHandlers) handler(data);
  }

  replaceToken(token: string): void {
    this.options.token = token;
    for (const handler of this.#tokenHandlers) handler();
  }
}

/** Creates the dev entry's service from the global `fakePushOptions`, and exposes it to tests and the console. */
export function installFakePushService(): FakePushService {
  globalThis.fakePushService = new FakePushService(globalThis.fakePushOptions);
  return globalThis.fakePushService;
}
