import { ApiClient } from '@foyerkey/dev/api-client';
import { LOOPBACK_ADDRESS } from '@foyerkey/dev/listen-on-port';
import { NodeProcess } from '@foyerkey/dev/node-process';
import type { DatabaseProxy } from './database-proxy';

/** The production build as a process that can be killed and started again. Each start takes a new port. */
export class ServerProcess {
  /** The exit status and standard error of each process that ended without a call to `stop`. */
  readonly unplannedExits: string[] = [];
  #process: NodeProcess | undefined;
  #url: string | undefined;

  constructor(
    readonly databaseProxy: DatabaseProxy,
    private readonly env: Record<string, string>,
  ) {}

  async start(): Promise<void> {
    const child = new NodeProcess(['server/dist/main.js'], {
      HOST: LOOPBACK_ADDRESS,
      PORT: '0',
      LOG_LEVEL: 'info',
      ...this.env,
    });
    this.#process = child;
    void child.exitStatus.then((status) => {
      if (this.#process !== child) return;
      this.#url = undefined;
      this.unplannedExits.push(`exit status ${status}: ${child.stderr}`);
    });
    await child.waitForOutput('"msg":"listening"');
    this.#url = /"url":"(.+?)"/.exec(child.stdout)?.[1];
  }

  /** Resolves with the exit code or the signal. */
  async stop(signal: NodeJS.Signals): Promise<number | NodeJS.Signals | undefined> {
    const child = this.#process;
    this.#process = undefined;
    this.#url = undefined;
    return child?.stop(signal);
  }

  isListening(): boolean {
    return this.#url !== undefined;
  }

  getUrl(): string {
    if (!this.#url) throw new Error(`The server is not listening. Unplanned exits: ${this.unplannedExits}`);
    return this.#url;
  }

  createApiClient(user?: { sessionToken: string }): ApiClient {
    return new ApiClient(this.getUrl(), user?.sessionToken);
  }
}
