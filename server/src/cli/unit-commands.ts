import { type Command, Option } from 'commander';
import { getUserIdByEmail } from '../features/accounts/user-queries';
import { appointAdmin } from '../features/memberships/decide-membership';
import { provisionUnit, rotateClaimSecret, rotateUnitKey } from '../features/units/provision-unit';
import { getUnitIdBySerial, listUnits } from '../features/units/unit-queries';
import { createWithLabelFile } from './label-file';
import { emailArgument, runCommand, serialArgument } from './run-command';

interface LabelOptions {
  labelFile?: string;
}

const labelFileOption = new Option('--label-file <path>', 'also write a printable SVG label to a new file');

export function addUnitCommands(unit: Command): void {
  unit
    .command('provision')
    .description('register a unit, and print its QR payload and key once')
    .addOption(labelFileOption)
    .action(({ labelFile }: LabelOptions) =>
      runCommand(unit, ({ database }) => createWithLabelFile(labelFile, () => provisionUnit(database))),
    );

  unit
    .command('list')
    .description('list units with their admin, last heartbeat, firmware and tag sync state')
    .action(() =>
      runCommand(unit, async ({ database, clock }) =>
        (await listUnits(database, clock)).map(({ id, adminUserId, doorState, ...report }) => report),
      ),
    );

  unit
    .command('rotate-claim-secret')
    .description("replace a unit's QR code; members and requests stay")
    .addArgument(serialArgument)
    .addOption(labelFileOption)
    .action((serial: string, { labelFile }: LabelOptions) =>
      runCommand(unit, ({ database }) =>
        createWithLabelFile(labelFile, async () =>
          rotateClaimSecret(database, await getUnitIdBySerial(database, serial)),
        ),
      ),
    );

  unit
    .command('rotate-key')
    .description("replace a unit's key and close its connection; members and tags stay")
    .addArgument(serialArgument)
    .action((serial: string) =>
      runCommand(unit, async (context) => ({
        serial,
        unitKey: await rotateUnitKey(context, await getUnitIdBySerial(context.database, serial)),
      })),
    );

  unit
    .command('set-admin')
    .description('make a user who has scanned the unit its admin; the previous admin becomes a resident')
    .addArgument(serialArgument)
    .addArgument(emailArgument)
    .action((serial: string, email: string) =>
      runCommand(unit, async (context) => {
        await appointAdmin(
          context,
          await getUnitIdBySerial(context.database, serial),
          await getUserIdByEmail(context.database, email),
        );
        return { serial, adminEmail: email };
      }),
    );
}
