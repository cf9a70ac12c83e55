import type { CoreContext } from '@/core/common/context';
import { requireMaster } from '@/core/masters/master-records';
import type { CostAllocation } from '@/db/tables/labour';

/**
 * Completes the zone and cost centre of a labour record of `personId`. An undefined `zoneId` becomes the
 * worker's zone, and an undefined `costCentreId` becomes the zone's current cost centre. Null means none.
 */
export async function resolveCostAllocation(
  context: CoreContext,
  personId: string,
  allocation: Partial<CostAllocation> = {},
): Promise<CostAllocation> {
  const person = await requireMaster(context, 'people', personId, 'personId');
  const { zoneId = person.zoneId } = allocation;
  const zone = zoneId ? await requireMaster(context, 'zones', zoneId, 'zoneId') : null;
  const { costCentreId = zone?.currentCostCentreId ?? null } = allocation;
  if (costCentreId) await requireMaster(context, 'costCentres', costCentreId, 'costCentreId');
  return { zoneId, costCentreId };
}
