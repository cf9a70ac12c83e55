import type { CoreContext } from '@/core/common/context';
import type { Transaction } from '@/db/tables/ledger';

import { selectTransactionViews, type TransactionView } from './transaction-views';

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
  const detail = await selectTransactionViews(context)
    .leftJoin('subcategories', 'subcategories.id', 'transactions.subcategoryId')
    .leftJoin('costCentres', 'costCentres.id', 'transactions.costCentreId')
    .leftJoin('zones', 'zones.id', 'transactions.zoneId')
    .leftJoin('assets', 'assets.id', 'transactions.assetId')
    .selectAll('transactions')
    .select([
      'subcategories.name as subcategoryName',
      'costCentres.name as costCentreName',
      'zones.name as zoneName',
      'assets.name as assetName',
    ])
    .where('transactions.id', '=', id)
    .executeTakeFirst();
  return detail ?? null;
}
