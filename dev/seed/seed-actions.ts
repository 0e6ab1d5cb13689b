import { type ClaimCredentials, parseQrPayload, routes } from '@foyerkey/protocol';
import type { ApiClient } from '../api-client';
import type { UnitSimulator } from '../unit-simulator/unit-simulator';
import { waitUntil } from '../wait-until';
import { openAccountSession, type SeedAccount } from './seed-accounts';

interface SeedMember {
  api: ApiClient;
  userId: string;
  params: { unitId: string; membershipId: string };
}

/** What people do at one unit, through the HTTP API and the unit's reader. */
export class SeedActions {
  constructor(
    private readonly serverUrl: string,
    private readonly qrPayload: string,
    private readonly simulator: UnitSimulator,
  ) {}

  async claimUnit(account: SeedAccount, label?: string): Promise<SeedMember> {
    const api = await openAccountSession(this.serverUrl, account);
    const credentials = parseQrPayload(this.qrPayload) as ClaimCredentials;
    const body = { ...credentials, apartmentNumber: account.apartmentNumber, label };
    const { id, unitId, userId } = (await api.callRoute(routes.claimUnit, { body })).membership;
    return { api, userId, params: { unitId, membershipId: id } };
  }

  async addResident(admin: SeedMember, account: SeedAccount): Promise<SeedMember> {
    const resident = await this.claimUnit(account);
    await admin.api.callRoute(routes.approveMembership, { params: resident.params });
    return resident;
  }

  async sendOpen({ api, params }: SeedMember): Promise<void> {
    await api.callRoute(routes.createCommand, { params, body: { kind: 'open' } });
  }

  async presentTag(uid: string): Promise<void> {
    this.simulator.presentTag(uid);
    await this.simulator.waitUntilAcknowledged();
  }

  async forceDoor(): Promise<void> {
    this.simulator.openDoor();
    this.simulator.closeDoor();
    await this.simulator.waitUntilAcknowledged();
  }

  async acknowledgeAlerts({ api, params }: SeedMember): Promise<void> {
    const { events } = await api.callRoute(routes.listEvents, { params, query: { type: 'alerts' } });
    for (const { id } of events) await api.callRoute(routes.acknowledgeAlert, { params: { eventId: id } });
  }

  /** Returns the tag's id. */
  async enrolTag({ api, params }: SeedMember, uid: string, label: string, holder?: SeedMember): Promise<string> {
    const { command } = await api.callRoute(routes.createCommand, { params, body: { kind: 'enrol_tag' } });
    await this.simulator.waitUntilEnrolling();
    await this.presentTag(uid);
    const body = { commandId: command.id, label, holderUserId: holder?.userId };
    const { tag } = await api.callRoute(routes.addTag, { params, body });
    await waitUntil(`the unit stores ${label}`, () => this.simulator.storage.hasUid(uid));
    return tag.id;
  }

  async removeTag({ api, params }: SeedMember, tagId: string): Promise<void> {
    await api.callRoute(routes.removeTag, { params: { ...params, tagId } });
    await waitUntil(
      `the unit drops tag ${tagId}`,
      async () => (await api.callRoute(routes.listTags, { params })).isSynced,
    );
  }
}
