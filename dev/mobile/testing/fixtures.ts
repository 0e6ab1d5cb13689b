import { randomUUID } from 'node:crypto';
import type { Command, DoorEvent, Member, OwnMembership, Tag, UnitSummary, User } from '@foyerkey/protocol';

export const USER_ID = '00000000-0000-4000-8000-000000000001';
export const UNIT_ID = '00000000-0000-4000-8000-000000000002';

function getTimestamp(): string {
  return new Date().toISOString();
}

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: 'ada@example.com',
    displayName: 'Ada Novak',
    pushToken: null,
    alertsEnabled: true,
    createdAt: getTimestamp(),
    ...overrides,
  };
}

type MembershipOverrides = Partial<Omit<OwnMembership, 'unit'>> & { unit?: Partial<OwnMembership['unit']> };

/** An approved resident of "Front door" unless overridden. */
export function createMembership({
  unit,
  unitId = UNIT_ID,
  status = 'approved',
  ...overrides
}: MembershipOverrides = {}): OwnMembership {
  const state = status === 'approved' ? ({ online: true, doorState: 'closed' } as const) : {};
  return {
    id: randomUUID(),
    unitId,
    userId: USER_ID,
    role: 'resident',
    status,
    apartmentNumber: '12B',
    verificationCode: '482913',
    requestedAt: getTimestamp(),
    decidedAt: null,
    decidedBy: null,
    unit: { id: unitId, label: 'Front door', ...state, ...unit },
    ...overrides,
  };
}

export function createSummary(overrides: Partial<UnitSummary> = {}): UnitSummary {
  return {
    approvedMemberCount: 2,
    ownTagCount: 0,
    pendingRequestCount: 0,
    reviewTagCount: 0,
    lastEvent: null,
    unacknowledgedAlert: null,
    ...overrides,
  };
}

export function createEvent(overrides: Partial<DoorEvent> = {}): DoorEvent {
  return {
    id: randomUUID(),
    unitId: UNIT_ID,
    type: 'remote_open',
    actorUserId: null,
    actorName: null,
    subjectName: null,
    tagId: null,
    tagLabel: null,
    maskedUid: null,
    occurredAt: getTimestamp(),
    acknowledgedAt: null,
    acknowledgedByName: null,
    meta: {},
    ...overrides,
  };
}

export function createCommand(overrides: Partial<Command> = {}): Command {
  return {
    id: randomUUID(),
    unitId: UNIT_ID,
    kind: 'open',
    requestedBy: USER_ID,
    status: 'done',
    createdAt: getTimestamp(),
    expiresAt: getTimestamp(),
    completedAt: null,
    error: null,
    maskedUid: null,
    tagId: null,
    ...overrides,
  };
}

/** Another user's membership: an approved resident unless overridden. */
export function createMember(displayName: string, overrides: Partial<Member> = {}): Member {
  const { unit: _unit, ...membership } = createMembership({ userId: randomUUID() });
  return { ...membership, displayName, email: 'member@example.com', ...overrides };
}

/** A synced tag, held by `holder` if given. */
export function createTag(label: string, { holder, ...overrides }: Partial<Tag> & { holder?: Member } = {}): Tag {
  return {
    id: randomUUID(),
    unitId: UNIT_ID,
    maskedUid: '••••••C3',
    label,
    holderUserId: holder?.userId ?? null,
    holderName: holder?.displayName ?? null,
    holderApartmentNumber: holder?.apartmentNumber ?? null,
    syncStatus: 'synced',
    needsReview: false,
    createdAt: getTimestamp(),
    createdBy: USER_ID,
    lastUsedAt: null,
    ...overrides,
  };
}
