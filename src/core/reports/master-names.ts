import type { CoreContext } from '@/core/common/context';
import { listMasters } from '@/core/masters/master-records';
import { selectPersonLabel } from '@/core/masters/person-label-sql';

import type { ReportContext, ReportLabel } from './report-locale';

/** Returns a function that names a record of `table`, and gives `noneLabel` for a null id. */
export async function createNameLookup(
  context: ReportContext,
  table: 'costCentres' | 'zones',
  noneLabel: ReportLabel,
): Promise<(id: string | null) => string> {
  const masters = await listMasters(context, table);
  const names = new Map<string | null, string>(masters.map(({ id, name }) => [id, name]));
  const noneName = context.locale.translate(`labels.${noneLabel}`);
  return (id) => names.get(id) ?? noneName;
}

export async function loadPersonLabels(context: CoreContext): Promise<Map<string, string>> {
  const people = await context.database
    .selectFrom('people')
    .select(['id', selectPersonLabel().as('label')])
    .execute();
  return new Map(people.map(({ id, label }) => [id, label]));
}
