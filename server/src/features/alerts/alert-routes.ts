import { routes } from '@foyerkey/protocol';
import type { Context } from '../../context';
import { implementRoute, type RouteHandler } from '../../http/route-handler';
import { getAccessibleEvent, getEventDetail } from '../events/event-detail';
import { requireAccess } from '../memberships/unit-access';
import { acknowledgeAlert } from './acknowledge-alert';
import { sendTestAlert } from './deliver-push';

export function createAlertRoutes(context: Context): RouteHandler[] {
  return [
    implementRoute(routes.acknowledgeAlert, async ({ session: { userId }, params: { eventId } }) => {
      await acknowledgeAlert(context, userId, await getAccessibleEvent(context.database, userId, eventId));
      return getEventDetail(context.database, userId, eventId);
    }),
    implementRoute(routes.sendTestAlert, async ({ session, params: { unitId } }) => {
      await requireAccess(context.database, { unitId, userId: session.userId, requiredRole: 'resident' });
      await sendTestAlert(context, session.id, unitId);
    }),
  ];
}
