import { sql } from 'kysely';

import type { CoreContext } from '@/core/common/context';
import type { Person } from '@/db/tables/masters';

const COLUMN_KINDS: Record<keyof Person, 'text' | 'boolean'> = {
  id: 'text',
  name: 'text',
  nameKey: 'text',
  isArchived: 'boolean',
  createdAt: 'text',
  updatedAt: 'text',
  disambiguationLabel: 'text',
  isCustomer: 'boolean',
  isSupplier: 'boolean',
  isWorker: 'boolean',
  isOther: 'boolean',
  phone: 'text',
  taxId: 'text',
  zoneId: 'text',
  joinDate: 'text',
};

const MEMBERS = sql.raw(
  Object.entries(COLUMN_KINDS)
    .map(
      ([name, kind]) => `'${name}', ${kind === 'text' ? name : `iif(${name}, json('true'), json('false'))`}`,
    )
    .join(', '),
);

/** Returns every person in name order. There can be thousands, which cross to JavaScript faster as one JSON text. */
export async function listPeople(context: CoreContext): Promise<Person[]> {
  const { rows } = await sql<{ json: string }>`
    select json_group_array(json_object(${MEMBERS})) as json from (select * from people order by nameKey)
  `.execute(context.database);
  return JSON.parse(rows[0]?.json ?? '[]') as Person[];
}
