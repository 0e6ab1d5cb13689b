import { routes, unitSchema } from '@foyerkey/protocol';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { getOnlyRow } from '../../database/database';
import { createInvalidations } from '../../database/message-bus';
import { doorUnits } from '../../database/schema';
import { implementRoute, type RouteHandler } from '../../http/route-handler';
import { runAsAdmin } from './lock-unit';
import { listUnits } from './unit-queries';
import { getUnitSummary } from './unit-summary';

export function createUnitRoutes(context: Context): RouteHandler[] {
  return [
    implementRoute(routes.renameUnit, ({ session: { userId }, params: { unitId }, body: { label } }) =>
      runAsAdmin(context, { unitId, userId }, async ({ transaction, clock, publishAfterCommit }) => {
        await transaction.update(doorUnits).set({ label }).where(eq(doorUnits.id, unitId));
        publishAfterCommit(...createInvalidations(unitId, ['me']));
        // Parsing drops the fields that only the operator sees.
        return { unit: unitSchema.parse(getOnlyRow(await listUnits(transaction, clock, unitId))) };
      }),
    ),
    implementRoute(routes.getUnitSummary, async ({ session: { userId }, params: { unitId } }) => ({
      summary: await getUnitSummary(context.database, { unitId, userId }),
    })),
  ];
}
