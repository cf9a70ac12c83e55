import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  ReconciliationStatus,
  TransactionSideStatus,
} from '@/core/reconciliation/reconciliation-status';
import { Badge } from '@/ui/badge';
import { ListCard } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import type { TintName } from '@/ui/theme/colors';

const STATUS_TINTS: Record<ReconciliationStatus, TintName> = {
  uncleared: 'slate',
  cleared: 'blue',
  reconciled: 'green',
};

/** The reconciliation status of each side of a transaction that counts in a balance. */
export function ReconciliationStatusCard({ sides }: { sides: TransactionSideStatus[] }): ReactNode {
  const { t } = useTranslation();
  if (sides.length === 0) return null;
  return (
    <ListCard>
      {sides.map(({ accountId, accountName, reconciliationStatus: status, reconciledDate: date }) => (
        <ListRow
          key={accountId}
          title={accountName}
          subtitle={date && t('reconciliation.status.reconciledOn', { date })}
          trailing={<Badge label={t(`reconciliation.status.${status}`)} tint={STATUS_TINTS[status]} />}
        />
      ))}
    </ListCard>
  );
}
