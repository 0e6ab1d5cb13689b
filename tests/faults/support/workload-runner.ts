import type { RawRequest, RawResponse } from '@foyerkey/dev/api-client';
import type { TestUser } from '@foyerkey/dev/testing/test-environment';
import type { RouteDefinition, RouteRequest, RouteResponse } from '@foyerkey/protocol';
import type { Cluster } from './cluster';
import type { SeededRandom } from './seeded-random';

/** What a well-formed request of a signed-in user may be refused with. */
const EXPECTED_FAILURE_STATUSES = [403, 404, 409, 429, 503];

/** Runs the workloads' loops, and sends their requests to any listening server. */
export class WorkloadRunner {
  /** Responses with an unexpected status, and errors that a workload threw. */
  readonly failures: string[] = [];
  readonly #pendingTasks = new Set<Promise<unknown>>();
  #isStopped = false;

  constructor(
    readonly cluster: Cluster,
    private readonly random: SeededRandom,
  ) {}

  startTask(task: Promise<unknown>): void {
    const pendingTask = task
      .catch((error: unknown) => this.failures.push(String(error)))
      .finally(() => this.#pendingTasks.delete(pendingTask));
    this.#pendingTasks.add(pendingTask);
  }

  /** Repeats `runStep` until `stop`, with a pause of up to `maximumPauseMs` before each call. */
  startLoop(maximumPauseMs: number, runStep: (random: SeededRandom) => unknown): void {
    const random = this.random.createChild();
    const runLoop = async (): Promise<void> => {
      while (!this.#isStopped) {
        await random.sleepBetween(10, maximumPauseMs);
        await runStep(random);
      }
    };
    this.startTask(runLoop());
  }

  async stop(): Promise<void> {
    this.#isStopped = true;
    while (this.#pendingTasks.size > 0) await Promise.all(this.#pendingTasks);
  }

  /** Repeats the request after a 503 or a lost connection. Returns undefined when it is refused. */
  async callRoute<Route extends RouteDefinition>(
    user: TestUser,
    route: Route,
    request: RouteRequest<Route>,
  ): Promise<{ body: RouteResponse<Route> } | undefined> {
    do {
      const response = await this.#sendRequest(user, route, request);
      if (response && response.status !== 503) {
        return route.statuses.includes(response.status) ? { body: response.body as RouteResponse<Route> } : undefined;
      }
      await this.random.sleepBetween(100, 500);
    } while (!this.#isStopped);
    return undefined;
  }

  async #sendRequest(user: TestUser, route: RouteDefinition, request: RawRequest): Promise<RawResponse | undefined> {
    const api = this.cluster.pickServer(this.random)?.createApiClient(user);
    const response = await api?.sendRequest(route, request).catch(() => undefined);
    if (response && ![...route.statuses, ...EXPECTED_FAILURE_STATUSES].includes(response.status)) {
      this.failures.push(`${route.method} ${route.path} returned ${response.status}: ${JSON.stringify(response.body)}`);
    }
    return response;
  }
}
