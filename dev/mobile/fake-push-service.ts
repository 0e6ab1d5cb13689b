import type { PushHandler, PushService } from '@foyerkey/mobile/src/features/alerts/push-service';
import type { PushData } from '@foyerkey/protocol';

type PushEventName = 'receive' | 'open';

export class FakePushService implements PushService {
  readonly token = `fake-${Math.random().toString(36).slice(2)}`;
  readonly #handlers = { receive: new Set<PushHandler>(), open: new Set<PushHandler>() };

  async register(): Promise<string> {
    return this.token;
  }

  onReceive(handler: PushHandler): () => void {
    return this.#addHandler('receive', handler);
  }

  onOpen(handler: PushHandler): () => void {
    return this.#addHandler('open', handler);
  }

  firePush(eventName: PushEventName, data: PushData): void {
    for (const handler of this.#handlers[eventName]) handler(data);
  }

  #addHandler(eventName: PushEventName, handler: PushHandler): () => void {
    this.#handlers[eventName].add(handler);
    return () => void this.#handlers[eventName].delete(handler);
  }
}
