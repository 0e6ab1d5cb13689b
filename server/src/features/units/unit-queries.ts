import type { DoorUnit } from '@foyerkey/protocol';
import { and, eq, sql } from 'drizzle-orm';
import { type Clock, getTimestamp } from '../../clock';
import type { Executor } from '../../database/database';
import { doorUnits, memberships, unitPresence, users } from '../../database/schema';
import { grantsAccess } from '../memberships/unit-access';
import { isTagActive } from '../tags/tag-queries';
import { selectUnitStatus } from './unit-status';

/** A unit as its operator sees it. */
export interface UnitReport extends DoorUnit {
  adminEmail: string | null;
  firmwareVersion: string | null;
  tagCount: number;
  isSynced: boolean;
}

export function listUnits(executor: Executor, clock: Clock, unitId?: string): Promise<UnitReport[]> {
  return executor
    .select({
      id: doorUnits.id,
      serial: doorUnits.serial,
      label: doorUnits.label,
      ...selectUnitStatus(getTimestamp(clock)),
      lastSeenAt: unitPresence.lastSeenAt,
      adminUserId: users.id,
      adminEmail: users.email,
      firmwareVersion: unitPresence.firmwareVersion,
      tagCount: sql<number>`(select count(*)::int from tags where tags.unit_id = door_units.id and ${isTagActive})`,
      isSynced: doorUnits.isTagListSynced,
    })
    .from(doorUnits)
    .innerJoin(unitPresence, eq(unitPresence.unitId, doorUnits.id))
    .leftJoin(memberships, and(eq(memberships.unitId, doorUnits.id), grantsAccess('admin')))
    .leftJoin(users, eq(users.id, memberships.userId))
    .where(unitId ? eq(doorUnits.id, unitId) : undefined)
    .orderBy(doorUnits.serial);
}

export async function getUnitIdBySerial(executor: Executor, serial: string): Promise<string> {
  const [unit] = await executor.select({ id: doorUnits.id }).from(doorUnits).where(eq(doorUnits.serial, serial));
  if (!unit) throw new Error(`no unit has the serial ${serial}`);
  return unit.id;
}
