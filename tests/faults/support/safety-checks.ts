import type { TestEnvironment } from '@foyerkey/dev/testing/test-environment';
import type { LockRelease } from '@foyerkey/dev/unit-simulator/unit-record';
import { OPEN_RATE_LIMIT_MS, OPEN_TIMEOUT_MS } from '@foyerkey/protocol';
import type { ProxiedBuilding } from './cluster';
import type { AccessPeriod, OpenWorkload } from './open-workload';
import type { TagWorkload } from './tag-workload';

export interface ExercisedBuilding extends ProxiedBuilding {
  openWorkload: OpenWorkload;
  tagWorkload: TagWorkload;
}

/** The offending items, by the name of the rule that they break. */
export type Violations = Record<string, unknown[]>;

interface OpenRow {
  id: string;
  createdAt: string;
  sentAt: string | null;
  /** Since the requester's previous open. */
  intervalMs: number | null;
}

function overlapsAccessPeriod(
  { grantedAtMs = Infinity, revokedAtMs = Infinity }: AccessPeriod,
  startMs: number,
  endMs: number,
): boolean {
  return grantedAtMs <= endMs && startMs <= revokedAtMs;
}

/** Returns each value that occurs a different number of times in the two lists. */
export function listDifferences(actual: string[], expected: Iterable<string>): string[] {
  const surplusByValue = new Map<string, number>();
  for (const value of actual) surplusByValue.set(value, (surplusByValue.get(value) ?? 0) + 1);
  for (const value of expected) surplusByValue.set(value, (surplusByValue.get(value) ?? 0) - 1);
  return [...surplusByValue].flatMap(([value, surplus]) =>
    surplus === 0 ? [] : `${surplus > 0 ? 'surplus' : 'missing'} ${value}`,
  );
}

export function listReleases<Cause extends LockRelease['cause']>(
  { simulator }: ProxiedBuilding,
  cause: Cause,
): Extract<LockRelease, { cause: Cause }>[] {
  return simulator.record.lockReleases.filter(
    (release): release is Extract<LockRelease, { cause: Cause }> => release.cause === cause,
  );
}

/** Returns the `value` column of a query whose one parameter is the unit's id. */
export async function queryValues(
  environment: TestEnvironment,
  { unitId }: ProxiedBuilding,
  text: string,
): Promise<string[]> {
  return (await environment.query<{ value: string }>(text, [unitId])).map(({ value }) => value);
}

async function checkOpens(environment: TestEnvironment, building: ExercisedBuilding): Promise<Violations> {
  const { attemptByCommandId } = building.openWorkload;
  const { writtenOpenIds } = building.frameProxy;
  const rows = await environment.query<OpenRow>(
    `select id, created_at as "createdAt", sent_at as "sentAt",
       1000 * extract(epoch from created_at - lag(created_at) over (partition by requested_by order by created_at))::float as "intervalMs"
     from commands where unit_id = $1 and kind = 'open'`,
    [building.unitId],
  );
  const rowById = new Map(rows.map((row) => [row.id, row]));
  // A release without a row or an attempt gets NaN and an empty period, which fail every comparison.
  const releases = listReleases(building, 'command').map(({ commandId, timeMs }) => {
    const { requester, notAfter } = attemptByCommandId.get(commandId) ?? {};
    return {
      commandId,
      timeMs,
      grantedAtMs: requester?.grantedAtMs,
      revokedAtMs: requester?.revokedAtMs,
      notAfterMs: Date.parse(notAfter ?? ''),
      createdAtMs: Date.parse(rowById.get(commandId)?.createdAt ?? ''),
      sentAtMs: Date.parse(rowById.get(commandId)?.sentAt ?? ''),
    };
  });
  const releasedIds = new Set(releases.map(({ commandId }) => commandId));
  const loggedIds = await queryValues(
    environment,
    building,
    `select meta ->> 'commandId' as value from events where unit_id = $1 and type = 'remote_open'`,
  );
  return {
    // An open that was sent before a removal may still arrive after it.
    'opens released without authority': releases.filter(
      (release) => !overlapsAccessPeriod(release, release.sentAtMs, release.timeMs),
    ),
    'opens released past their deadline': releases.filter(
      ({ timeMs, createdAtMs, notAfterMs }) => !(createdAtMs <= notAfterMs && timeMs <= createdAtMs + OPEN_TIMEOUT_MS),
    ),
    'opens released twice': listDifferences(
      releases.map(({ commandId }) => commandId),
      releasedIds,
    ),
    // The unit ignores a repeated commandId, so a resend shows only at the proxy.
    'opens written to the unit twice': listDifferences(writtenOpenIds, new Set(writtenOpenIds)),
    'releases without exactly one remote_open': listDifferences(loggedIds, releasedIds),
    'opens whose reported status contradicts the lock': [...attemptByCommandId].flatMap(
      ([commandId, { reportedStatuses }]) =>
        reportedStatuses.includes(releasedIds.has(commandId) ? 'failed' : 'done') ? commandId : [],
    ),
    'opens within the rate limit': rows.filter(
      ({ intervalMs }) => intervalMs !== null && intervalMs < OPEN_RATE_LIMIT_MS,
    ),
  };
}

/** Checks the rules that no later step can repair. Requires that the unit has no pending report. */
export async function checkSafety(environment: TestEnvironment, building: ExercisedBuilding): Promise<Violations> {
  const { simulator, tagWorkload, frameProxy } = building;
  const storedEvents = await queryValues(
    environment,
    building,
    `select type || ' ' || report_id as value from events where unit_id = $1 and report_id is not null`,
  );
  return {
    ...(await checkOpens(environment, building)),
    'tags accepted without authority': listReleases(building, 'tag').filter(
      ({ uid, timeMs }) => !overlapsAccessPeriod(tagWorkload.tagByUid.get(uid) ?? {}, timeMs, timeMs),
    ),
    'tags listed wrongly': [...tagWorkload.listViolations],
    'events lost or doubled': listDifferences(
      storedEvents,
      simulator.record.events.map(({ eventType, eventId }) => `${eventType} ${eventId}`),
    ),
    'valid unit credentials refused with another status than 503': [...frameProxy.refusalStatuses].filter(
      (status) => status !== 503,
    ),
  };
}
