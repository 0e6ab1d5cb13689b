import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

export const EVENT_TYPES = [
  'remote_open',
  'tag_open',
  'tag_denied',
  'unauthorised_entry',
  'door_open_timeout',
  'unit_offline',
  'unit_online',
  'tag_added',
  'tag_removed',
  'member_approved',
  'member_removed',
] as const;

/** Most urgent first. The admin receives all of them. */
export const ALERT_TYPES = ['unauthorised_entry', 'door_open_timeout', 'unit_offline'] as const;
/** The alerts that residents receive too. */
export const RESIDENT_ALERT_TYPES = ['unauthorised_entry'] as const;

export const EVENT_FILTERS = ['all', 'opens', 'denied', 'alerts'] as const;

export type EventType = (typeof EVENT_TYPES)[number];
export type AlertType = (typeof ALERT_TYPES)[number];
export type EventFilter = (typeof EVENT_FILTERS)[number];

export const EVENT_TYPES_BY_FILTER: Record<EventFilter, readonly EventType[]> = {
  all: EVENT_TYPES,
  opens: ['remote_open', 'tag_open'],
  denied: ['tag_denied'],
  alerts: ALERT_TYPES,
};

const eventMetaSchema = z.object({
  /** On `remote_open`: the command that released the lock. */
  commandId: idSchema.optional(),
  /** On `remote_open`: the unit's result arrived after the command had expired. */
  isAfterExpiry: z.boolean().optional(),
  /** `occurredAt` is an estimate, since the unit reported no usable time. */
  isTimeApproximate: z.boolean().optional(),
  /** The event arrived more than 60 s after it occurred. */
  isDelayed: z.boolean().optional(),
  /** On `member_removed`: the member left, or deleted their account. */
  isSelfInitiated: z.boolean().optional(),
});

export const eventSchema = z
  .object({
    id: idSchema,
    unitId: idSchema,
    type: z.enum(EVENT_TYPES),
    actorUserId: idSchema.nullable(),
    /** The holder for `tag_open`; `Deleted user` after deletion; null when nobody acted. */
    actorName: z.string().nullable(),
    /** The member of a `member_*` event, or the holder for `tag_added`, `tag_removed` and `tag_denied`. */
    subjectName: z.string().nullable(),
    tagId: idSchema.nullable(),
    /** The label at `occurredAt`. On `tag_denied`, the label of a tag that the unit once had. */
    tagLabel: z.string().nullable(),
    maskedUid: z.string().nullable(),
    occurredAt: timestampSchema,
    /** On an alert: the id of the first alert of its push. */
    alertGroupId: idSchema.nullish(),
    acknowledgedAt: timestampSchema.nullable(),
    acknowledgedByName: z.string().nullable(),
    meta: eventMetaSchema,
  })
  .meta({ id: 'Event' });

export const eventDetailSchema = z.object({
  event: eventSchema,
  /** How many alerts share this one's push, itself included. 1 for an event that is no alert. */
  mergedCount: z.int(),
  /** Up to five events before an alert and those merged with it, newest first. Empty for other events. */
  precedingEvents: z.array(eventSchema),
});

export const eventPageSchema = z.object({ events: z.array(eventSchema), nextCursor: z.string().nullable() });

export const eventQuerySchema = z.object({ cursor: z.string().optional(), type: z.enum(EVENT_FILTERS).default('all') });

export type DoorEvent = z.infer<typeof eventSchema>;
export type EventMeta = z.infer<typeof eventMetaSchema>;
export type EventDetail = z.infer<typeof eventDetailSchema>;
export type EventPage = z.infer<typeof eventPageSchema>;

export function isAlertType(type: string): type is AlertType {
  return ALERT_TYPES.some((alertType) => alertType === type);
}
