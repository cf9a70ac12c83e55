import { getLatestEntryDate, getToday } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { validateInput } from '@/core/common/validation';
import { accountSchema } from '@/core/masters/accounts';
import { insertMasters, listMasters, type MasterValues } from '@/core/masters/master-records';

import { ACCOUNT_KIND_CHOICES } from '../choices';
import type { ImportPlan, PlanRequest } from '../import-plan';
import type { FieldColumns } from '../row-reader';
import { planMasters } from './plan-masters';

const FIELD_COLUMNS: FieldColumns = {
  name: 'name',
  kind: 'kind',
  openingBalance: 'opening_balance',
  openingDate: 'opening_date',
};

export async function planAccounts(context: CoreContext, request: PlanRequest): Promise<ImportPlan> {
  const accounts = await listMasters(context, 'accounts');
  const latestDate = getLatestEntryDate(context.clock);
  // Defaulting to today would leave every earlier transaction out of the new account's balance.
  const firstOpeningDate =
    accounts.map(({ openingDate }) => openingDate).sort()[0] ?? getToday(context.clock);
  return planMasters<MasterValues<'accounts'>>(request, {
    storedIdentities: accounts.map(({ name }) => name),
    readRow(reader) {
      const input = {
        name: reader.readText('name'),
        kind: reader.readChoice('kind', ACCOUNT_KIND_CHOICES),
        openingBalance: reader.readAmount('opening_balance') ?? 0,
        openingDate: reader.readDate('opening_date') ?? firstOpeningDate,
      };
      const values = reader.acceptResult(validateInput(accountSchema, input, { latestDate }), FIELD_COLUMNS);
      if (values) reader.setValue('opening_date', values.openingDate);
      return values;
    },
    listIdentities: ({ name }) => [name],
    insertRecords: (writeContext, valuesList) =>
      insertMasters(writeContext, 'accounts', valuesList, 'import'),
  });
}
