import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { MINUTE_MS } from '@foyerkey/protocol';
import { waitUntil } from './wait-until';

const REPOSITORY_URL = new URL('..', import.meta.url);

/** A Node.js child process in the repository's root, whose output a test can read. */
export class NodeProcess {
  stdout = '';
  stderr = '';
  hasExited = false;
  /** Resolves with the exit code or the signal, once the process and all that share its output streams have ended. */
  readonly exitStatus: Promise<number | NodeJS.Signals>;
  readonly #child: ChildProcess;

  constructor(nodeArguments: string[], env: Record<string, string>) {
    const child = spawn(process.execPath, nodeArguments, { cwd: REPOSITORY_URL, env: { ...process.env, ...env } });
    for (const streamName of ['stdout', 'stderr'] as const) {
      child[streamName].setEncoding('utf8').on('data', (text: string) => {
        this[streamName] += text;
      });
    }
    this.#child = child;
    this.exitStatus = once(child, 'close').then(([exitCode, signal]) => {
      this.hasExited = true;
      return signal ?? exitCode;
    });
  }

  waitForOutput(text: string): Promise<void> {
    const hasPrinted = (): boolean => {
      if (this.stdout.includes(text)) return true;
      if (this.hasExited) throw new Error(`The process exited before it printed ${text}: ${this.stderr}`);
      return false;
    };
    return waitUntil(`the process prints ${text}`, hasPrinted, MINUTE_MS);
  }

  stop(signal: NodeJS.Signals): Promise<number | NodeJS.Signals> {
    this.#child.kill(signal);
    return this.exitStatus;
  }
}
