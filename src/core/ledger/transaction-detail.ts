import { sql } from 'kysely';

import type { CoreContext } from '@/core/common/context';
import type { Transaction } from '@/db/tables/ledger';

import { type TransactionView, VIEW_COLUMNS, VIEW_TABLES } from './transaction-views';

export interface TransactionDetail extends TransactionView, Transaction {
  subcategoryName: string | null;
  costCentreName: string | null;
  zoneName: string | null;
  assetName: string | null;
}

export async function findTransactionDetail(
  context: CoreContext,
  id: string,
): Promise<TransactionDetail | null> {
  const { rows } = await sql<TransactionDetail>`
    select transactions.*, ${VIEW_COLUMNS}, subcategories.name as subcategoryName,
      costCentres.name as costCentreName, zones.name as zoneName, assets.name as assetName
    from ${VIEW_TABLES}
      left join subcategories on subcategories.id = transactions.subcategoryId
      left join costCentres on costCentres.id = transactions.costCentreId
      left join zones on zones.id = transactions.zoneId
      left join assets on assets.id = transactions.assetId
    where transactions.id = ${id}
  `.execute(context.database);
  return rows[0] ?? null;
}
