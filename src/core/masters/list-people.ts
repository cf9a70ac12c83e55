import { sql } from 'kysely';

import type { CoreContext } from '@/core/common/context';
import type { Person } from '@/db/tables/masters';

/** In the order that `createPerson` reads. */
const PERSON_VALUES = sql.raw(`id, name, nameKey, isArchived, createdAt, updatedAt, disambiguationLabel,
  isCustomer, isSupplier, isWorker, isOther, phone, taxId, zoneId, joinDate`);

function createPerson(values: unknown[]): Person {
  return {
    id: values[0],
    name: values[1],
    nameKey: values[2],
    isArchived: values[3] === 1,
    createdAt: values[4],
    updatedAt: values[5],
    disambiguationLabel: values[6],
    isCustomer: values[7] === 1,
    isSupplier: values[8] === 1,
    isWorker: values[9] === 1,
    isOther: values[10] === 1,
    phone: values[11],
    taxId: values[12],
    zoneId: values[13],
    joinDate: values[14],
  } satisfies Record<keyof Person, unknown> as Person;
}

/**
 * Returns every person in name order. There can be thousands, which cross to JavaScript faster as one JSON text.
 * Arrays make it half as long as objects would.
 */
export async function listPeople(context: CoreContext): Promise<Person[]> {
  const { rows } = await sql<{ json: string }>`
    select json_group_array(json_array(${PERSON_VALUES})) as json from (select * from people order by nameKey)
  `.execute(context.database);
  return (JSON.parse(rows[0]?.json ?? '[]') as unknown[][]).map(createPerson);
}
