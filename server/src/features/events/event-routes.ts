import { routes } from '@foyerkey/protocol';
import type { Context } from '../../context';
import { implementRoute, type RouteHandler } from '../../http/route-handler';
import { requireAccess } from '../memberships/unit-access';
import { getEventDetail } from './event-detail';
import { listEvents } from './list-events';

export function createEventRoutes({ database }: Context): RouteHandler[] {
  return [
    implementRoute(routes.listEvents, async ({ session: { userId }, params: { unitId }, query }) => {
      await requireAccess(database, { unitId, userId, requiredRole: 'resident' });
      return listEvents(database, unitId, query.type, query.cursor);
    }),
    implementRoute(routes.getEvent, ({ session, params }) => getEventDetail(database, session.userId, params.eventId)),
  ];
}
