import type { CoreContext } from '@/core/common/context';
import { createNameKey } from '@/core/common/name-key';
import { validateInput } from '@/core/common/validation';
import { costCentreSchema } from '@/core/masters/cost-centres';
import { insertMasters, listMasters, type MasterValues } from '@/core/masters/master-records';

import type { ImportPlan, PlanRequest } from '../import-plan';
import { planMasters } from './plan-masters';

export async function planCostCentres(context: CoreContext, request: PlanRequest): Promise<ImportPlan> {
  const costCentres = await listMasters(context, 'costCentres');
  return planMasters<MasterValues<'costCentres'>>(request, {
    storedIdentities: costCentres.map(({ code }) => code),
    readRow(reader) {
      const input = { code: reader.readText('code'), name: reader.readText('name') };
      const values = reader.acceptResult(validateInput(costCentreSchema, input), {
        code: 'code',
        name: 'name',
      });
      return values && { ...values, codeKey: createNameKey(values.code) };
    },
    listIdentities: ({ code }) => [code],
    insertRecords: (writeContext, valuesList) =>
      insertMasters(writeContext, 'costCentres', valuesList, 'import'),
  });
}
