import { sql } from 'kysely';

import type { CoreContext } from '@/core/common/context';
import type { AppError } from '@/core/common/result';
import { selectValues } from '@/db/select-values';
import type { TransactionFields } from '@/db/tables/ledger';
import type { CategoryType, MasterTable } from '@/db/tables/masters';

/** The master table that each reference field of a transaction points to. */
export const REFERENCE_TABLES = {
  accountId: 'accounts',
  toAccountId: 'accounts',
  categoryId: 'categories',
  subcategoryId: 'subcategories',
  personId: 'people',
  costCentreId: 'costCentres',
  zoneId: 'zones',
  assetId: 'assets',
} as const satisfies Record<string, MasterTable>;

export type ReferenceField = keyof typeof REFERENCE_TABLES;
export const REFERENCE_FIELDS = Object.keys(REFERENCE_TABLES) as ReferenceField[];

/** What `checkReferences` reads of a master. Every full master record satisfies it. */
interface ReferencedMaster {
  id: string;
  name: string;
  isArchived: boolean;
  appliesTo?: CategoryType | null;
  categoryId?: string | null;
}

export type MastersById = Map<string, ReferencedMaster>;

/** Loads the masters that any of `fieldsList` refers to, in one statement. */
export async function loadReferencedMasters(
  context: CoreContext,
  fieldsList: TransactionFields[],
): Promise<MastersById> {
  const selections = REFERENCE_FIELDS.flatMap((field) => {
    const ids = [...new Set(fieldsList.flatMap((fields) => fields[field] ?? []))];
    if (ids.length === 0) return [];
    const appliesTo = field === 'categoryId' ? sql.ref('appliesTo') : sql.lit(null);
    const categoryId = field === 'subcategoryId' ? sql.ref('categoryId') : sql.lit(null);
    return sql`select id, name, isArchived, ${appliesTo} as appliesTo, ${categoryId} as categoryId
      from ${sql.table(REFERENCE_TABLES[field])} where id in ${selectValues(ids)}`;
  });
  if (selections.length === 0) return new Map();
  const { rows } = await sql<ReferencedMaster>`${sql.join(selections, sql` union all `)}`.execute(
    context.database,
  );
  return new Map(rows.map((master) => [master.id, master]));
}

/** Checks `fields` against its masters. An archived master is accepted only where `existingFields` has it. */
export function checkReferences(
  fields: TransactionFields,
  masters: MastersById,
  existingFields: Partial<TransactionFields> = {},
): AppError[] {
  return REFERENCE_FIELDS.flatMap((field): AppError[] => {
    const id = fields[field];
    if (!id) return [];
    const master = masters.get(id);
    if (!master) return [{ code: 'notFound', field }];
    if (master.isArchived && existingFields[field] !== id) {
      return [{ code: 'masterArchived', field, params: { name: master.name } }];
    }
    if (field === 'categoryId' && master.appliesTo !== fields.type)
      return [{ code: 'categoryTypeMismatch', field }];
    if (field === 'subcategoryId' && master.categoryId !== fields.categoryId) {
      return [{ code: 'subcategoryMismatch', field }];
    }
    return [];
  });
}
