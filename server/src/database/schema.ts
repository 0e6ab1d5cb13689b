import {
  ACTIVE_COMMAND_STATUSES,
  ALERT_TYPES,
  COMMAND_KINDS,
  COMMAND_STATUSES,
  DOOR_STATES,
  EVENT_FILTERS,
  EVENT_TYPES,
  EVENT_TYPES_BY_FILTER,
  type EventFilter,
  type EventMeta,
  MEMBERSHIP_ROLES,
  MEMBERSHIP_STATUSES,
  PUSH_PLATFORMS,
  TAG_SYNC_STATUSES,
} from '@foyerkey/protocol';
import { type SQL, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { isOneOf } from './sql-fragments';
import { timestamp } from './timestamp';

export const doorState = pgEnum('door_state', DOOR_STATES);
export const pushPlatform = pgEnum('push_platform', PUSH_PLATFORMS);
export const membershipRole = pgEnum('membership_role', MEMBERSHIP_ROLES);
export const membershipStatus = pgEnum('membership_status', MEMBERSHIP_STATUSES);
export const commandKind = pgEnum('command_kind', COMMAND_KINDS);
export const commandStatus = pgEnum('command_status', COMMAND_STATUSES);
export const tagSyncStatus = pgEnum('tag_sync_status', TAG_SYNC_STATUSES);
export const eventType = pgEnum('event_type', EVENT_TYPES);

const defineId = () => uuid().primaryKey().defaultRandom();
const referenceUnit = () =>
  uuid()
    .notNull()
    .references(() => doorUnits.id);
/** The row is deleted with its user. */
const referenceOwner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
/** The row outlives its user. */
const referenceUser = () => uuid().references(() => users.id, { onDelete: 'set null' });

export const users = pgTable('users', {
  id: defineId(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  passwordHash: text().notNull(),
  alertsEnabled: boolean().notNull().default(true),
  resetCodeHash: text(),
  resetCodeExpiresAt: timestamp(),
  lastOpenAt: timestamp(),
  createdAt: timestamp().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: defineId(),
    userId: referenceOwner(),
    tokenHash: text().notNull(),
    lastUsedAt: timestamp().notNull(),
    pushToken: text(),
    pushPlatform: pushPlatform(),
    pushRegisteredAt: timestamp(),
    deviceName: text(),
  },
  (table) => [
    uniqueIndex('sessions_token_hash').on(table.tokenHash),
    index('sessions_user').on(table.userId),
    // A token can exceed the size limit of a B-tree entry, so the index holds its digest.
    uniqueIndex('sessions_push_token').on(sql`md5(${table.pushToken})`),
  ],
);

/** The counters of rate-limiter-flexible, in the layout that it expects. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

export const doorUnits = pgTable('door_units', {
  id: defineId(),
  serial: text().notNull().unique(),
  claimSecretHash: text().notNull(),
  unitKeyHash: text().notNull(),
  label: text().notNull(),
  /** The hash of the list that the unit should hold. */
  tagListHash: text().notNull(),
  isTagListSynced: boolean().notNull().default(true),
  claimedAt: timestamp(),
  /** Members see the events from this time and after this sequence number. Both advance when a unit is claimed again. */
  historyStartsAt: timestamp().notNull().default(sql`'epoch'`),
  historyStartsAfterSequence: bigint({ mode: 'number' }).notNull().default(0),
});

/** Separate from door_units, so that heartbeats never wait for the lock of a membership or tag change. */
export const unitPresence = pgTable('unit_presence', {
  unitId: referenceUnit().primaryKey(),
  /** Counts the unit's connections. The connection with this number is the current one. */
  connectionNumber: integer().notNull().default(0),
  lastSeenAt: timestamp(),
  doorState: doorState().notNull().default('unknown'),
  firmwareVersion: text(),
  isOutageLogged: boolean().notNull().default(false),
});

export const memberships = pgTable(
  'memberships',
  {
    id: defineId(),
    unitId: referenceUnit(),
    userId: referenceOwner(),
    role: membershipRole().notNull(),
    status: membershipStatus().notNull(),
    apartmentNumber: text().notNull(),
    verificationCode: text().notNull(),
    requestedAt: timestamp().notNull(),
    decidedAt: timestamp(),
    decidedBy: referenceUser(),
  },
  (table) => [
    uniqueIndex('memberships_user_unit').on(table.userId, table.unitId),
    // Both indexes have both columns, so a lookup of one member is fast whichever the planner picks.
    index('memberships_unit_user').on(table.unitId, table.userId),
    index('memberships_decider').on(table.decidedBy),
    uniqueIndex('memberships_one_admin').on(table.unitId).where(sql`${table.role} = 'admin'`),
    check('memberships_admin_is_approved', sql`${table.role} <> 'admin' or ${table.status} = 'approved'`),
  ],
);

export const tags = pgTable(
  'tags',
  {
    id: defineId(),
    unitId: referenceUnit(),
    uid: text().notNull(),
    label: text().notNull(),
    holderUserId: referenceUser(),
    syncStatus: tagSyncStatus().notNull(),
    needsReview: boolean().notNull().default(false),
    createdAt: timestamp().notNull(),
    createdBy: referenceUser(),
  },
  (table) => [
    uniqueIndex('tags_unit_uid').on(table.unitId, table.uid),
    index('tags_holder').on(table.holderUserId),
    index('tags_creator').on(table.createdBy),
  ],
);

/** Each label and holder that a tag has had. It outlives the tag, so that an event that arrives late gets those of its time. */
export const tagVersions = pgTable(
  'tag_versions',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    unitId: referenceUnit(),
    tagId: uuid().notNull(),
    uid: text().notNull(),
    label: text().notNull(),
    holderUserId: referenceUser(),
    hasHolder: boolean().notNull(),
    validFrom: timestamp().notNull(),
  },
  (table) => [
    index('tag_versions_unit_uid').on(table.unitId, table.uid),
    index('tag_versions_holder').on(table.holderUserId),
  ],
);

export const commands = pgTable(
  'commands',
  {
    id: defineId(),
    unitId: referenceUnit(),
    kind: commandKind().notNull(),
    requestedBy: referenceUser(),
    status: commandStatus().notNull(),
    createdAt: timestamp().notNull(),
    expiresAt: timestamp().notNull(),
    notAfter: timestamp(),
    /** By the database's own clock, so it is only compared with that clock. */
    storedAt: timestamp().notNull().default(sql`clock_timestamp()`),
    sentAt: timestamp(),
    completedAt: timestamp(),
    /** Set by the unit's first result, which may arrive after expiry. */
    hasResult: boolean().notNull().default(false),
    error: text(),
    /** The UID that an enrolment read. */
    tagUid: text(),
    maskedUid: text(),
    tagId: uuid(),
  },
  (table) => [
    index('commands_active').on(table.unitId).where(isOneOf(table.status, ACTIVE_COMMAND_STATUSES)),
    uniqueIndex('commands_one_active_enrolment_or_sync')
      .on(table.unitId, table.kind)
      .where(sql`${table.kind} <> 'open' and ${isOneOf(table.status, ACTIVE_COMMAND_STATUSES)}`),
    index('commands_cancelled').on(table.unitId, table.expiresAt).where(sql`${table.error} = 'cancelled'`),
    index('commands_requester').on(table.requestedBy),
  ],
);

/** The predicate of a History filter, shared by its query and its partial index. */
export function matchEventFilter(filter: EventFilter): SQL {
  return filter === 'all' ? sql`true` : isOneOf(sql`events.type`, EVENT_TYPES_BY_FILTER[filter]);
}

export const events = pgTable(
  'events',
  {
    id: defineId(),
    /** Insertion order; breaks ties of occurredAt. */
    sequence: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    unitId: referenceUnit(),
    /** The unit's `eventId`. */
    reportId: uuid(),
    type: eventType().notNull(),
    // Names are never copied here. A true flag beside a null id means that the user was deleted.
    actorUserId: referenceUser(),
    hasActor: boolean().notNull().default(false),
    subjectUserId: referenceUser(),
    hasSubject: boolean().notNull().default(false),
    tagId: uuid(),
    tagLabel: text(),
    maskedUid: text(),
    occurredAt: timestamp().notNull(),
    /** The id of the alert whose push covers this one. */
    alertGroupId: uuid(),
    acknowledgedAt: timestamp(),
    acknowledgedBy: referenceUser(),
    meta: jsonb().$type<EventMeta>().notNull().default({}),
  },
  (table) => [
    uniqueIndex('events_unit_report').on(table.unitId, table.reportId).where(sql`${table.reportId} is not null`),
    ...EVENT_FILTERS.map((filter) =>
      index(`events_history_${filter}`)
        .on(table.unitId, table.occurredAt, table.sequence)
        .where(matchEventFilter(filter)),
    ),
    index('events_unacknowledged')
      .on(table.unitId, table.type, table.occurredAt)
      .where(sql`${isOneOf(table.type, ALERT_TYPES)} and ${table.acknowledgedAt} is null`),
    index('events_tag_use').on(table.tagId, table.occurredAt).where(sql`${table.type} = 'tag_open'`),
    index('events_alert_group').on(table.alertGroupId).where(sql`${table.alertGroupId} is not null`),
    index('events_actor').on(table.actorUserId).where(sql`${table.actorUserId} is not null`),
    index('events_subject').on(table.subjectUserId).where(sql`${table.subjectUserId} is not null`),
    index('events_acknowledger').on(table.acknowledgedBy).where(sql`${table.acknowledgedBy} is not null`),
  ],
);

/** The latest merge window of each unit and kind of push. */
export const pushWindows = pgTable(
  'push_windows',
  {
    unitId: referenceUnit(),
    mergeKey: text().notNull(),
    openedAt: timestamp().notNull(),
    /** The alert that opened the window. */
    eventId: uuid(),
  },
  (table) => [primaryKey({ columns: [table.unitId, table.mergeKey] }), index('push_windows_opened').on(table.openedAt)],
);
