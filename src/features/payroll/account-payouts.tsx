import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sumMoney } from '@/core/common/money';
import type { RunLine } from '@/core/labour/payroll/run-details';
import type { AccountWithBalance } from '@/core/ledger/balances';
import { AccountBadge } from '@/features/masters/master-badge';
import { Amount } from '@/ui/amount';
import { Badge } from '@/ui/badge';
import { ListCard } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { SectionHeader } from '@/ui/section-header';

type AccountPayoutsProps = {
  accounts: AccountWithBalance[];
  linesByAccountId: Map<string | null, RunLine[]>;
};

/** The amount that each account pays, beside its balance. */
export function AccountPayouts({ accounts, linesByAccountId }: AccountPayoutsProps): ReactNode {
  const { t } = useTranslation();
  const payingAccounts = accounts.filter(({ id }) => linesByAccountId.has(id));
  if (payingAccounts.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('payroll.payment.needed')} />
      <ListCard>
        {payingAccounts.map(({ id, name, kind, balance }) => {
          const lines = linesByAccountId.get(id) ?? [];
          const amount = sumMoney(lines.map(({ net }) => net));
          const workers = t('payroll.workerCount', { count: lines.length });
          return (
            <ListRow
              key={id}
              leading={<AccountBadge kind={kind} />}
              title={name}
              subtitle={t('payroll.payment.balance', { workers, amount: balance })}
              trailing={<Amount amount={amount} size="tile" />}
            >
              {amount > balance && kind !== 'card' && (
                <Badge label={t('payroll.payment.shortfall', { amount: amount - balance })} tint="amber" />
              )}
            </ListRow>
          );
        })}
      </ListCard>
    </>
  );
}
