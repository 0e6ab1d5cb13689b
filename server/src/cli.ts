import { Command } from 'commander';
import { addUnitCommands } from './cli/unit-commands';
import { addUserCommands } from './cli/user-commands';
import { describeError } from './database/query-errors';

const program = new Command('foyerkey')
  .description('Operator commands. They use the database at DATABASE_URL, whether or not a server is running.')
  .option('--json', 'print the result as JSON')
  .configureHelp({ showGlobalOptions: true });

addUnitCommands(program.command('unit').description('manage door units'));
addUserCommands(program.command('user').description('manage accounts'));

await program.parseAsync().catch((error: unknown) => program.error(`error: ${describeError(error)}`));
