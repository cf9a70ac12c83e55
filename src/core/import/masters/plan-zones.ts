import type { CoreContext } from '@/core/common/context';
import { validateInput } from '@/core/common/validation';
import { insertMasters, listMasters, type MasterValues } from '@/core/masters/master-records';
import { ACRE_DECIMALS, zoneSchema } from '@/core/masters/zones';

import type { ImportPlan, PlanRequest } from '../import-plan';
import { createCostCentreIndex } from '../name-index';
import type { FieldColumns } from '../row-reader';
import { planMasters } from './plan-masters';

const FIELD_COLUMNS: FieldColumns = { name: 'name', description: 'description', acreHundredths: 'acres' };

export async function planZones(context: CoreContext, request: PlanRequest): Promise<ImportPlan> {
  const zones = await listMasters(context, 'zones');
  const costCentres = createCostCentreIndex(await listMasters(context, 'costCentres'));
  return planMasters<MasterValues<'zones'>>(request, {
    storedIdentities: zones.map(({ name }) => name),
    readRow(reader) {
      const input = {
        name: reader.readText('name'),
        description: reader.readText('description'),
        acreHundredths: reader.readNumber('acres', ACRE_DECIMALS),
        currentCostCentreId: reader.readMaster('cost_centre', costCentres)?.id,
      };
      return reader.acceptResult(validateInput(zoneSchema, input), FIELD_COLUMNS);
    },
    listIdentities: ({ name }) => [name],
    insertRecords: (writeContext, valuesList) => insertMasters(writeContext, 'zones', valuesList, 'import'),
  });
}
