import { type ClaimCredentials, parseQrPayload, routes, type Tag } from '@foyerkey/protocol';
import { getTimestamp } from '@foyerkey/server/clock';
import { readConfig } from '@foyerkey/server/config';
import { type Database, getOnlyRow, openDatabase } from '@foyerkey/server/database/database';
import { sessions, users } from '@foyerkey/server/database/schema';
import { PasswordHasher } from '@foyerkey/server/features/accounts/password-hasher';
import type { PushSender } from '@foyerkey/server/features/alerts/push-sender';
import { type ProvisionedUnit, provisionUnit } from '@foyerkey/server/features/units/provision-unit';
import { createLogger } from '@foyerkey/server/logger';
import { generateToken, hashSecret } from '@foyerkey/server/secrets';
import { type RunningServer, startServer } from '@foyerkey/server/start-server';
import { ApiClient } from '../api-client';
import { FakePushSender } from '../server/fake-push-sender';
import { UnitSimulator } from '../unit-simulator/unit-simulator';
import { waitUntil } from '../wait-until';
import { FakeClock } from './fake-clock';
import { createEmptyDatabase, type TestDatabase } from './test-database';

export interface TestServerOptions {
  env?: Record<string, string>;
  /** Replaces the FakePushSender; null is a server without a gateway. */
  pushSender?: PushSender | null;
}

export interface TestUser {
  id: string;
  email: string;
  displayName: string;
  password: string;
  sessionToken: string;
  api: ApiClient;
}

export interface TestMember extends TestUser {
  membershipId: string;
}

export interface TestUnit extends ProvisionedUnit, ClaimCredentials {}

export interface TestBuilding extends TestUnit {
  unitId: string;
  admin: TestMember;
  simulator: UnitSimulator;
}

export interface MemberOptions {
  /** An existing user; otherwise one is created with `displayName`. */
  user?: TestUser;
  displayName?: string;
  apartmentNumber?: string;
}

export interface BuildingOptions extends MemberOptions {
  label?: string;
  /** False leaves the simulator stopped. */
  isConnected?: boolean;
}

const TEST_PASSWORD = 'test-password-1';
const TEST_POOL_SIZE = 2;

let testPasswordHash: Promise<string> | undefined;

/** Hashes once per process, since bcrypt would dominate every test that creates users. */
function getTestPasswordHash(): Promise<string> {
  if (!testPasswordHash) {
    const hasher = new PasswordHasher();
    testPasswordHash = hasher.hashPassword('localhost', TEST_PASSWORD).finally(() => hasher.stop());
  }
  return testPasswordHash;
}

/** A throw-away database with in-process servers, which share a FakeClock and a FakePushSender. */
export class TestEnvironment {
  readonly clock = new FakeClock();
  readonly pushSender = new FakePushSender();
  readonly logLines: string[] = [];
  readonly database: Database;
  readonly databaseUrl: string;
  /** The URL of the first server. */
  serverUrl = '';
  readonly #servers: RunningServer[] = [];
  readonly #simulators: UnitSimulator[] = [];
  #userCount = 0;

  constructor(
    private readonly testDatabase: TestDatabase,
    private readonly options: TestServerOptions,
  ) {
    this.databaseUrl = testDatabase.url;
    this.database = openDatabase(testDatabase.url, TEST_POOL_SIZE);
  }

  /** Starts another server on the same database. */
  async startServer({ env, pushSender = this.pushSender }: TestServerOptions = this.options): Promise<RunningServer> {
    const config = readConfig({ DATABASE_URL: this.databaseUrl, PORT: '0', ...env });
    const logger = createLogger('info', { write: (line) => this.logLines.push(line) });
    const server = await startServer({ config, pushSender, clock: this.clock, logger });
    this.#servers.push(server);
    this.serverUrl ||= server.url;
    return server;
  }

  async stopServers(): Promise<void> {
    await Promise.all(this.#servers.splice(0).map((server) => server.stop()));
  }

  /** Stops every server, and starts one at `serverUrl`. */
  async restartServer(options: TestServerOptions = {}): Promise<void> {
    await this.stopServers();
    const env = { ...this.options.env, ...options.env, PORT: new URL(this.serverUrl).port };
    await this.startServer({ ...this.options, ...options, env });
  }

  async stop(): Promise<void> {
    for (const simulator of this.#simulators) simulator.stop();
    this.pushSender.setBehavior('deliver');
    await this.stopServers();
    await this.database.$client.end();
    await this.testDatabase.drop();
  }

  async query<Row extends object = Record<string, unknown>>(text: string, values: unknown[] = []): Promise<Row[]> {
    return (await this.database.$client.query(text, values)).rows;
  }

  /** Inserts a signed-in user. */
  async createUser(options: Partial<Pick<TestUser, 'displayName' | 'email'>> = {}): Promise<TestUser> {
    this.#userCount += 1;
    const { displayName = `Test User ${this.#userCount}`, email = `user${this.#userCount}@example.com` } = options;
    const values = {
      email,
      displayName,
      passwordHash: await getTestPasswordHash(),
      createdAt: getTimestamp(this.clock),
    };
    const { id } = getOnlyRow(await this.database.insert(users).values(values).returning());
    return this.createSession({ id, email, displayName, password: TEST_PASSWORD });
  }

  /** Returns `user` as signed in on another phone. */
  async createSession<User extends { id: string }>(
    user: User,
    serverUrl: string = this.serverUrl,
  ): Promise<User & Pick<TestUser, 'sessionToken' | 'api'>> {
    const sessionToken = generateToken();
    await this.database
      .insert(sessions)
      .values({ userId: user.id, tokenHash: hashSecret(sessionToken), lastUsedAt: getTimestamp(this.clock) });
    return { ...user, sessionToken, api: new ApiClient(serverUrl, sessionToken) };
  }

  async provisionUnit(): Promise<TestUnit> {
    const unit = await provisionUnit(this.database);
    return { ...unit, ...(parseQrPayload(unit.qrPayload) as ClaimCredentials) };
  }

  createSimulator({ serial, unitKey }: ProvisionedUnit, serverUrl: string = this.serverUrl): UnitSimulator {
    const simulator = new UnitSimulator({ serverUrl, serial, unitKey, clock: this.clock });
    this.#simulators.push(simulator);
    return simulator;
  }

  async startSimulator(unit: ProvisionedUnit, serverUrl?: string): Promise<UnitSimulator> {
    const simulator = this.createSimulator(unit, serverUrl);
    simulator.start();
    await simulator.waitUntilConnected();
    return simulator;
  }

  /** Scans the unit: the first user becomes its admin, and a later one is pending. */
  async claimUnit(
    { serial, claimSecret }: TestUnit,
    options: BuildingOptions = {},
  ): Promise<TestMember & { unitId: string }> {
    const user = options.user ?? (await this.createUser({ displayName: options.displayName }));
    const body = { serial, claimSecret, apartmentNumber: options.apartmentNumber ?? '1', label: options.label };
    const { membership } = await user.api.callRoute(routes.claimUnit, { body });
    return { ...user, membershipId: membership.id, unitId: membership.unitId };
  }

  /** Creates a claimed unit with its admin, described by `options`, and a connected simulator. */
  async createBuilding({ isConnected = true, ...options }: BuildingOptions = {}): Promise<TestBuilding> {
    const unit = await this.provisionUnit();
    const admin = await this.claimUnit(unit, options);
    const simulator = isConnected ? await this.startSimulator(unit) : this.createSimulator(unit);
    return { ...unit, unitId: admin.unitId, admin, simulator };
  }

  /** Adds an approved resident. */
  async addMember(building: TestBuilding, options: MemberOptions = {}): Promise<TestMember> {
    const member = await this.claimUnit(building, options);
    await building.admin.api.callRoute(routes.approveMembership, { params: { membershipId: member.membershipId } });
    return member;
  }

  /** Starts an enrolment and presents `uid`. Returns the command's id once its result is stored. */
  async readTag({ unitId, admin, simulator }: TestBuilding, uid: string): Promise<string> {
    const { command } = await admin.api.callRoute(routes.createCommand, {
      params: { unitId },
      body: { kind: 'enrol_tag' },
    });
    await simulator.waitUntilEnrolling();
    simulator.presentTag(uid);
    await simulator.waitUntilAcknowledged();
    return command.id;
  }

  /** Enrols and saves a tag, and waits until the unit has confirmed it. */
  async enrolTag(building: TestBuilding, uid: string, label: string, holderUserId?: string): Promise<Tag> {
    const { unitId, admin } = building;
    const body = { commandId: await this.readTag(building, uid), label, holderUserId };
    const { tag } = await admin.api.callRoute(routes.addTag, { params: { unitId }, body });
    await this.waitUntilSynced(building);
    return tag;
  }

  waitUntilSynced({ unitId, admin }: Pick<TestBuilding, 'unitId' | 'admin'>): Promise<void> {
    return waitUntil(
      'the tag list is synced',
      async () => (await admin.api.callRoute(routes.listTags, { params: { unitId } })).isSynced,
    );
  }
}

export async function startTestEnvironment(options: TestServerOptions = {}): Promise<TestEnvironment> {
  const environment = new TestEnvironment(await createEmptyDatabase(), options);
  await environment.startServer();
  return environment;
}
