import type { Command } from 'commander';
import { issueResetCode } from '../features/accounts/reset-codes';
import { getUserIdByEmail } from '../features/accounts/user-queries';
import { emailArgument, runCommand } from './run-command';

export function addUserCommands(user: Command): void {
  user
    .command('reset-password')
    .description('issue a single-use code for "Forgot password"')
    .addArgument(emailArgument)
    .action((email: string) =>
      runCommand(user, async (context) => ({
        email,
        ...(await issueResetCode(context, await getUserIdByEmail(context.database, email))),
      })),
    );
}
