import {
  CLAIM_SECRET_LENGTH,
  type ClaimCredentials,
  DEFAULT_UNIT_LABEL,
  formatLinkCode,
  formatQrPayload,
  SERIAL_LENGTH,
} from '@foyerkey/protocol';
import { eq, sql } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context';
import { type Database, getOnlyRow, runDatabaseTransaction } from '../../database/database';
import { createInvalidations } from '../../database/message-bus';
import { doorUnits, unitPresence } from '../../database/schema';
import { generateCode, generateToken, hashSecret } from '../../secrets';
import { EMPTY_TAG_LIST_HASH } from '../tags/tag-list';

/** What is printed on a unit. */
export interface UnitLabel {
  serial: string;
  qrPayload: string;
  linkCode: string;
}

export interface ProvisionedUnit extends UnitLabel {
  unitKey: string;
}

function createUnitLabel(credentials: ClaimCredentials): UnitLabel {
  return { serial: credentials.serial, qrPayload: formatQrPayload(credentials), linkCode: formatLinkCode(credentials) };
}

/** Returns the secrets once; only their hashes are stored. */
export async function provisionUnit(database: Database): Promise<ProvisionedUnit> {
  const serial = generateCode(SERIAL_LENGTH);
  const claimSecret = generateCode(CLAIM_SECRET_LENGTH);
  const unitKey = generateToken();
  await runDatabaseTransaction(database, async (transaction) => {
    const rows = await transaction
      .insert(doorUnits)
      .values({
        serial,
        claimSecretHash: hashSecret(claimSecret),
        unitKeyHash: hashSecret(unitKey),
        label: DEFAULT_UNIT_LABEL,
        tagListHash: EMPTY_TAG_LIST_HASH,
      })
      .returning({ unitId: doorUnits.id });
    await transaction.insert(unitPresence).values(rows);
  });
  return { ...createUnitLabel({ serial, claimSecret }), unitKey };
}

export async function rotateClaimSecret(database: Database, unitId: string): Promise<UnitLabel> {
  const claimSecret = generateCode(CLAIM_SECRET_LENGTH);
  const rows = await database
    .update(doorUnits)
    .set({ claimSecretHash: hashSecret(claimSecret) })
    .where(eq(doorUnits.id, unitId))
    .returning();
  return createUnitLabel({ serial: getOnlyRow(rows).serial, claimSecret });
}

/** Returns the new key, and closes the connection that used the old one. */
export function rotateUnitKey(context: Context, unitId: string): Promise<string> {
  return runTransaction(context, async ({ transaction, publishAfterCommit }) => {
    const unitKey = generateToken();
    // This lock conflicts with the one that authentication takes, so no connection can start with the old key.
    await transaction.select().from(doorUnits).where(eq(doorUnits.id, unitId)).for('update');
    // Replacement hardware has not confirmed the tag list.
    await transaction
      .update(doorUnits)
      .set({ unitKeyHash: hashSecret(unitKey), isTagListSynced: false })
      .where(eq(doorUnits.id, unitId));
    const rows = await transaction
      .update(unitPresence)
      .set({ connectionNumber: sql`${unitPresence.connectionNumber} + 1` })
      .where(eq(unitPresence.unitId, unitId))
      .returning();
    publishAfterCommit(
      { type: 'connection_replaced', unitId, connectionNumber: getOnlyRow(rows).connectionNumber },
      ...createInvalidations(unitId, ['tags']),
    );
    return unitKey;
  });
}
