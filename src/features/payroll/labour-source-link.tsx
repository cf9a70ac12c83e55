import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { requireRecord } from '@/core/labour/audited-records';
import { isLineUnpaid } from '@/core/labour/payroll/payments';
import type { TransactionDetail } from '@/core/ledger/transaction-detail';
import { getAdvanceHref, getSettlementHref } from '@/features/advances/advance-hrefs';
import { useCoreQuery } from '@/features/common/use-core-query';
import { ListCard } from '@/ui/card';
import { IconBadge } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';

import { getLineHref, getRunHref } from './payroll-hrefs';
import { useRunTitle } from './run-queries';

/** Leads from a labour-owned transaction to its record. Renders nothing for any other transaction. */
export function LabourSourceLink({ transaction }: { transaction: TransactionDetail }): ReactNode {
  const { t } = useTranslation();
  const { source, sourceRef, personName } = transaction;
  if (sourceRef === null) return null;
  if (source === 'payroll') return <PayrollLink payrollLineId={sourceRef} />;
  if (source !== 'advance' && source !== 'repayment') return null;
  const getHref = source === 'advance' ? getAdvanceHref : getSettlementHref;
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon={HandCoins} tint="violet" />}
        title={t(`payroll.source.${source}`, { name: personName ?? '' })}
        hasChevron
        onPress={() => router.navigate(getHref(sourceRef))}
      />
    </ListCard>
  );
}

function PayrollLink({ payrollLineId }: { payrollLineId: string }): ReactNode {
  const { t } = useTranslation();
  const getRunTitle = useRunTitle();
  const { data } = useCoreQuery(['paymentSource', payrollLineId], async (context) => {
    const line = await requireRecord(context, 'payrollLines', payrollLineId);
    return { line, run: await requireRecord(context, 'payrollRuns', line.payrollRunId) };
  });
  if (!data) return null;
  const { line, run } = data;
  const isUnpaid = isLineUnpaid(line);
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon={Wallet} tint="violet" />}
        title={t('payroll.source.payroll', { period: getRunTitle(run) })}
        actionLabel={isUnpaid ? t('payroll.line.payAgain') : undefined}
        hasChevron
        onPress={() => router.navigate(isUnpaid ? getLineHref(run.id, line.personId) : getRunHref(run.id))}
      />
    </ListCard>
  );
}
