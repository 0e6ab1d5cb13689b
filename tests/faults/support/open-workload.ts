import { randomUUID } from 'node:crypto';
import type { TestUser } from '@foyerkey/dev/testing/test-environment';
import { type CommandStatus, OPEN_REQUEST_WINDOW_MS, routes } from '@foyerkey/protocol';
import type { ProxiedBuilding } from './cluster';
import type { SeededRandom } from './seeded-random';
import type { WorkloadRunner } from './workload-runner';

/** The widest period in which a user or tag can have had access: from the request that grants it to the confirmed revocation. */
export interface AccessPeriod {
  grantedAtMs?: number;
  revokedAtMs?: number;
}

type Requester = TestUser & AccessPeriod;

export interface OpenAttempt {
  requester: Requester;
  notAfter: string;
  /** The command's status in each successful response. */
  reportedStatuses: CommandStatus[];
}

const RESIDENT_COUNT = 12;
const RECENT_VISITOR_COUNT = 3;

/** Opens one unit as its residents, and as visitors who pass through non-member, pending, approved and removed. */
export class OpenWorkload {
  readonly attemptByCommandId = new Map<string, OpenAttempt>();
  readonly #residents: Requester[] = [];
  readonly #visitors: Requester[] = [];

  constructor(
    private readonly runner: WorkloadRunner,
    private readonly building: ProxiedBuilding,
  ) {}

  async addResidents(): Promise<void> {
    while (this.#residents.length < RESIDENT_COUNT) {
      this.#residents.push({ ...(await this.runner.cluster.environment.addMember(this.building)), grantedAtMs: 0 });
    }
  }

  start(): void {
    this.runner.startLoop(400, (random) => this.#sendOpen(random));
    this.runner.startLoop(100, (random) => this.#addAndRemoveVisitor(random));
  }

  #sendOpen(random: SeededRandom): void {
    const isVisitor = random.pickBoolean(40) && this.#visitors.length > 0;
    const requester = random.pickItem(isVisitor ? this.#visitors.slice(-RECENT_VISITOR_COUNT) : this.#residents);
    const notAfter = new Date(Date.now() + OPEN_REQUEST_WINDOW_MS).toISOString();
    const attempt: OpenAttempt = { requester, notAfter, reportedStatuses: [] };
    const body = { kind: 'open', commandId: randomUUID(), notAfter } as const;
    this.attemptByCommandId.set(body.commandId, attempt);

    const sendRequest = async (): Promise<void> => {
      const response = await this.runner.callRoute(requester, routes.createCommand, {
        params: { unitId: this.building.unitId },
        body,
      });
      if (response) attempt.reportedStatuses.push(response.body.command.status);
    };
    this.runner.startTask(sendRequest());
    // A repeat of the same commandId, possibly on the other process.
    if (random.pickBoolean(25)) this.runner.startTask(random.sleepBetween(0, 20).then(sendRequest));
  }

  async #addAndRemoveVisitor(random: SeededRandom): Promise<void> {
    const { serial, claimSecret, admin } = this.building;
    const visitor: Requester = await this.runner.cluster.environment.createUser();
    this.#visitors.push(visitor);
    await random.sleepBetween(0, 500);
    const claim = await this.runner.callRoute(visitor, routes.claimUnit, {
      body: { serial, claimSecret, apartmentNumber: '1' },
    });
    if (!claim) return;
    const params = { membershipId: claim.body.membership.id };
    await random.sleepBetween(0, 1_000);
    visitor.grantedAtMs = Date.now();
    await this.runner.callRoute(admin, routes.approveMembership, { params });
    await random.sleepBetween(0, 3_000);
    if (await this.runner.callRoute(admin, routes.deleteMembership, { params })) visitor.revokedAtMs = Date.now();
  }
}
