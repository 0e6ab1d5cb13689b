import { routes } from '@foyerkey/protocol';
import type { Context } from '../../context';
import { implementRoute, type RouteHandler } from '../../http/route-handler';
import { requireAccess } from '../memberships/unit-access';
import { runAsAdmin } from '../units/lock-unit';
import { removeTag } from './remove-tags';
import { addTag, updateTag } from './save-tag';
import { listTags } from './tag-queries';

export function createTagRoutes(context: Context): RouteHandler[] {
  return [
    implementRoute(routes.listTags, async ({ session: { userId }, params: { unitId } }) => {
      await requireAccess(context.database, { unitId, userId, requiredRole: 'admin' });
      return listTags(context.database, unitId);
    }),
    implementRoute(routes.addTag, async ({ session: { userId }, params: { unitId }, body }) => ({
      tag: await runAsAdmin(context, { unitId, userId }, (context) => addTag(context, { unitId, userId }, body)),
    })),
    implementRoute(routes.updateTag, async ({ session: { userId }, params: { unitId, tagId }, body }) => ({
      tag: await runAsAdmin(context, { unitId, userId }, (context) => updateTag(context, unitId, tagId, body)),
    })),
    implementRoute(routes.removeTag, ({ session: { userId }, params: { unitId, tagId } }) =>
      runAsAdmin(context, { unitId, userId }, (context) => removeTag(context, unitId, tagId, userId)),
    ),
  ];
}
