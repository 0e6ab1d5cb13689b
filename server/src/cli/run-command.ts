import { codeSchema, emailSchema } from '@foyerkey/protocol';
import { Argument, type Command, InvalidArgumentError } from 'commander';
import type { z } from 'zod';
import { systemClock } from '../clock';
import { readDatabaseUrl } from '../config';
import type { Context } from '../context';
import { createLogger } from '../logger';
import { openContext } from '../open-context';

function defineArgument(name: string, description: string, schema: z.ZodType<string>): Argument {
  return new Argument(name, description).argParser((text) => {
    const { data } = schema.safeParse(text);
    if (!data) throw new InvalidArgumentError(`Expected ${description}.`);
    return data;
  });
}

export const serialArgument = defineArgument('<serial>', "the unit's serial", codeSchema);
export const emailArgument = defineArgument('<email>', "the account's e-mail address", emailSchema);

/** console.table and JSON escape control characters, so a user's text cannot drive the operator's terminal. */
function printResult(result: object, isJson: boolean): void {
  if (isJson) console.log(JSON.stringify(result));
  else if (Array.isArray(result)) console.table(result);
  else
    for (const [key, value] of Object.entries(result))
      console.log(`${key}: ${JSON.stringify(String(value)).slice(1, -1)}`);
}

/** Runs `action` against the database and prints its result. */
export async function runCommand(command: Command, action: (context: Context) => Promise<object>): Promise<void> {
  const { context, closeContext } = await openContext({
    databaseUrl: readDatabaseUrl(process.env),
    pushSender: null,
    clock: systemClock,
    logger: createLogger('warn', process.stderr),
  });
  try {
    printResult(await action(context), command.optsWithGlobals().json === true);
  } finally {
    await closeContext();
  }
}
