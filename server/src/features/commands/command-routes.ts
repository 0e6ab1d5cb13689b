import { ACTIVE_COMMAND_STATUSES, type Command, routes } from '@foyerkey/protocol';
import { ApiError } from '../../api-error';
import type { Context } from '../../context';
import { implementRoute, implementTokenRoute, type RouteHandler } from '../../http/route-handler';
import { createNotFoundError, requireAccess } from '../memberships/unit-access';
import { createCommand } from './create-command';
import { failCommand, findCurrentCommand } from './end-commands';
import { createCommandInserter } from './insert-commands';
import type { OpenResults } from './open-results';

async function getOwnCommand(context: Context, userId: string, commandId: string): Promise<Command> {
  const command = await findCurrentCommand(context, commandId);
  if (!command) throw createNotFoundError();
  await requireAccess(context.database, { unitId: command.unitId, userId, requiredRole: 'resident' });
  if (command.requestedBy !== userId) throw new ApiError('forbidden', 'the caller did not request this command');
  return command;
}

async function cancelEnrolment(context: Context, { id: commandId, unitId, kind }: Command): Promise<void> {
  if (kind !== 'enrol_tag')
    throw new ApiError('invalid_enrolment_status', `command kind must be enrol_tag, is ${kind}`);
  const cancelledCommand = await failCommand(context, {
    commandId,
    error: 'cancelled',
    fromStatuses: ACTIVE_COMMAND_STATUSES,
  });
  if (cancelledCommand) context.bus.publish({ type: 'enrolment_cancelled', unitId, commandId });
}

export function createCommandRoutes(
  context: Context,
  openResults: OpenResults,
  getLocalConnectionNumber: (unitId: string) => number | undefined,
): RouteHandler[] {
  const commandContext = { ...context, insertCommand: createCommandInserter(context), getLocalConnectionNumber };
  return [
    implementTokenRoute(routes.createCommand, async ({ sessionToken, params: { unitId }, body, setStatus }) => {
      const command = await createCommand(commandContext, { sessionToken, unitId, request: body });
      if (command.kind === 'open') return { command: await openResults.waitForEnd(command) };
      setStatus(202);
      return { command };
    }),
    implementRoute(routes.getCommand, async ({ session, params }) => ({
      command: await getOwnCommand(context, session.userId, params.commandId),
    })),
    implementRoute(routes.cancelEnrolment, async ({ session, params }) =>
      cancelEnrolment(context, await getOwnCommand(context, session.userId, params.commandId)),
    ),
  ];
}
