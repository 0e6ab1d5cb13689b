import { z } from 'zod';
import { eventSchema } from './events';
import { idSchema, timestampSchema, unitLabelSchema } from './fields';

export const DEFAULT_UNIT_LABEL = 'Front door';
export const DOOR_STATES = ['closed', 'open', 'unknown'] as const;

export const doorStateSchema = z.enum(DOOR_STATES);

export const unitSchema = z
  .object({
    id: idSchema,
    serial: z.string(),
    label: z.string(),
    online: z.boolean(),
    lastSeenAt: timestampSchema.nullable(),
    /** `unknown` while the unit is offline. */
    doorState: doorStateSchema,
    adminUserId: idSchema.nullable(),
  })
  .meta({ id: 'DoorUnit' });

/** What Home, the tab badges and the Leave confirmation show to one approved member. */
export const unitSummarySchema = z
  .object({
    approvedMemberCount: z.int(),
    /** Tags that the caller holds. */
    ownTagCount: z.int(),
    /** 0 for a resident. */
    pendingRequestCount: z.int(),
    /** Tags with `needsReview`; 0 for a resident. */
    reviewTagCount: z.int(),
    lastEvent: eventSchema.nullable(),
    /** Of the alerts for the caller's role that nobody has acknowledged, the newest of the most urgent type. */
    unacknowledgedAlert: eventSchema.nullable(),
  })
  .meta({ id: 'UnitSummary' });

export const renameUnitRequestSchema = z.object({ label: unitLabelSchema });

export type DoorState = z.infer<typeof doorStateSchema>;
export type DoorUnit = z.infer<typeof unitSchema>;
export type UnitSummary = z.infer<typeof unitSummarySchema>;
