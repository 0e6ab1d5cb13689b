import { routes } from '@foyerkey/protocol';
import type { Cluster, ProxiedBuilding } from './cluster';
import { listDifferences, queryValues, type Violations } from './safety-checks';

/** Checks the rules that must come to hold, with no help, once the faults and the workloads have ended. */
export async function checkConvergence(
  { environment, gateway, servers }: Cluster,
  building: ProxiedBuilding,
): Promise<Violations> {
  const { simulator, admin, unitId } = building;
  const listValues = (text: string): Promise<string[]> => queryValues(environment, building, text);
  const { tags, isSynced } = await servers[0].createApiClient(admin).callRoute(routes.listTags, { params: { unitId } });
  const alertGroupIds = await listValues(
    `select distinct alert_group_id as value from events where unit_id = $1 and type = 'unauthorised_entry'`,
  );
  return {
    'reports left unacknowledged': simulator.storage.listReports(),
    'commands left queued or sent': await listValues(
      `select kind || ' ' || id as value from commands where unit_id = $1 and status in ('queued', 'sent')`,
    ),
    "differences in the unit's tag list": listDifferences(
      simulator.storage.listUids(),
      await listValues('select uid as value from tags where unit_id = $1'),
    ),
    'tags left unsynced': tags.filter(({ syncStatus }) => !isSynced || syncStatus !== 'synced'),
    'alerts never pushed': alertGroupIds.filter((id) => !gateway.pushes.some(({ eventId }) => eventId === id)),
  };
}
