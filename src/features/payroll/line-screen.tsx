import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requireAdvanceView } from '@/core/labour/advances/advance-details';
import { isDeductionOverHalf, suggestInstalment } from '@/core/labour/payroll/calculate-line';
import { getLineDetails, type LineDetails } from '@/core/labour/payroll/line-details';
import { isLineUnpaid } from '@/core/labour/payroll/payments';
import { getAdvanceEditorHref } from '@/features/advances/advance-hrefs';
import { QueryScreen } from '@/features/common/query-screen';
import { useCoreQuery } from '@/features/common/use-core-query';
import { getWorkerHref } from '@/features/labour/labour-href';
import { getMasterEditorHref } from '@/features/masters/master-routes';
import { useReconciledGuard } from '@/features/reconciliation/use-reconciled-guard';
import { getTransactionHref } from '@/features/transactions/transaction-hrefs';
import { useServices } from '@/services/services-context';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ListCard } from '@/ui/card';
import { HeroCard } from '@/ui/hero-card';
import { ListRow } from '@/ui/list-row';
import { useCurrency } from '@/ui/locale';
import { Screen } from '@/ui/screen';

import { LineDeductions, LineEarnings } from './line-breakdown';
import { PayAgainSheet } from './pay-again-sheet';
import { useRunTitle } from './run-queries';
import { RunStatusBadge } from './run-status-badge';

/** One worker's pay in one run, with its arithmetic. */
export function LineScreen(): ReactNode {
  const { t } = useTranslation();
  const { runId, personId } = useLocalSearchParams<{ runId: string; personId: string }>();
  const query = useCoreQuery(['payrollLine', runId, personId], (context) =>
    getLineDetails(context, runId, personId),
  );
  return (
    <QueryScreen query={query} title={t('payroll.title')}>
      {(details) => <LineContent details={details} />}
    </QueryScreen>
  );
}

function LineContent({ details }: { details: LineDetails }): ReactNode {
  const { t } = useTranslation();
  const getRunTitle = useRunTitle();
  const [isPaying, setIsPaying] = useState(false);
  const { run, line } = details;
  const { transactionId } = line;
  const isPaymentVoid = run.status === 'paid' && isLineUnpaid(line);
  return (
    <Screen
      title={line.personName}
      subtitle={getRunTitle(run)}
      headerRight={!isPaymentVoid && <RunStatusBadge status={run.status} />}
      footer={
        isPaymentVoid && <Button label={t('payroll.line.payAgain')} onPress={() => setIsPaying(true)} />
      }
    >
      <HeroCard
        label={t('payroll.line.net')}
        amount={line.net}
        tiles={[
          { label: t('payroll.run.gross'), amount: line.gross },
          { label: t('payroll.run.advances'), amount: line.advances },
        ]}
      />
      {isPaymentVoid && <Banner message={t('payroll.line.voidedNotice')} />}
      {run.status === 'draft' && <DraftNotice details={details} />}
      <LineEarnings details={details} />
      <LineDeductions details={details} />
      <ListCard>
        {transactionId && (
          <ListRow
            title={t('payroll.line.paidFrom', { account: line.accountName ?? '' })}
            actionLabel={t('payroll.line.viewPayment')}
            onPress={() => router.navigate(getTransactionHref(transactionId))}
          />
        )}
        <ListRow
          title={t('payroll.line.viewWorker')}
          hasChevron
          onPress={() => router.navigate(getWorkerHref(line.personId))}
        />
      </ListCard>
      {isPaying && line.id && (
        <PayAgainSheet run={run} line={{ ...line, id: line.id }} onClose={() => setIsPaying(false)} />
      )}
    </Screen>
  );
}

function DraftNotice({ details: { line } }: { details: LineDetails }): ReactNode {
  const { t } = useTranslation();
  const { decimals } = useCurrency();
  const services = useServices();
  const { confirmEdit } = useReconciledGuard();
  if (!line.hasWage) {
    const openWageEditor = (): void => router.navigate(getMasterEditorHref('people', { id: line.personId }));
    return (
      <Banner
        message={t('payroll.line.noWageNotice')}
        action={{ label: t('payroll.run.setWage'), onPress: openWageEditor }}
      />
    );
  }
  if (!isDeductionOverHalf(line)) return null;

  async function openInstalmentEditor(): Promise<void> {
    const [largestRecovery] = [...line.recoveries].sort((first, second) => second.amount - first.amount);
    const instalment = suggestInstalment(line.gross, line.recoveries.length, decimals);
    if (!largestRecovery) return;
    const { id, transactionId } = await requireAdvanceView(services, largestRecovery.advanceId);
    if (await confirmEdit(transactionId)) router.navigate(getAdvanceEditorHref({ id, instalment }));
  }
  return (
    <Banner
      message={t('payroll.line.overHalfNotice')}
      action={{ label: t('payroll.line.setInstalment'), onPress: openInstalmentEditor }}
    />
  );
}
