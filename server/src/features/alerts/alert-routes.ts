import { routes } from '@foyerkey/protocol';
import type { Context } from '../../context';
import { implementRoute, type RouteHandler } from '../../http/route-handler';
import { Throttle } from '../accounts/throttle';
import { getAccessibleEvent, getEventDetail } from '../events/event-detail';
import { requireAccess } from '../memberships/unit-access';
import { acknowledgeAlert } from './acknowledge-alert';
import { sendTestAlert } from './deliver-push';

const MAX_TEST_ALERT_COUNT = 20;

export function createAlertRoutes(context: Context): RouteHandler[] {
  const testAlerts = new Throttle(context.database, 'test alerts', MAX_TEST_ALERT_COUNT);
  return [
    implementRoute(routes.acknowledgeAlert, async ({ session: { userId }, params: { eventId } }) => {
      await acknowledgeAlert(context, userId, await getAccessibleEvent(context.database, userId, eventId));
      return getEventDetail(context.database, userId, eventId);
    }),
    implementRoute(routes.sendTestAlert, async ({ session, params: { unitId } }) => {
      await requireAccess(context.database, { unitId, userId: session.userId, requiredRole: 'resident' });
      await testAlerts.countAttempt(session.userId);
      await sendTestAlert(context, session.id, unitId);
    }),
  ];
}
