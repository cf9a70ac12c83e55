import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isCountedAccount } from '@/core/reconciliation/account-entries';
import type { ReconciliationSummary } from '@/core/reconciliation/reconciliation-summary';
import { FormScreen } from '@/features/common/form/form-containers';
import { SectionHeader } from '@/ui/section-header';

import { ImportStatementCard } from './import-statement-card';
import { ChangedBalanceBanner, LastReconciliationSection } from './last-reconciliation';
import { describeLastReconciliation, getMethodKey } from './reconciliation-text';
import { StatedBalanceFields, useStatedBalanceForm } from './stated-balance-form';

export function StartScreen({ summary }: { summary: ReconciliationSummary }): ReactNode {
  const { t } = useTranslation();
  const { account, lastReconciliation } = summary;
  const form = useStatedBalanceForm(account);
  const isCounted = isCountedAccount(account);
  return (
    <FormScreen
      form={form}
      variant="stack"
      title={account.name}
      subtitle={describeLastReconciliation(t, lastReconciliation?.date)}
      submitLabel={t(`reconciliation.start.submit.${getMethodKey(account)}`)}
    >
      <ChangedBalanceBanner summary={summary} />
      {!isCounted && <ImportStatementCard accountId={account.id} />}
      <SectionHeader
        title={t(isCounted ? 'reconciliation.start.countCash' : 'reconciliation.start.byHand')}
      />
      <StatedBalanceFields form={form} account={account} />
      {lastReconciliation && <LastReconciliationSection reconciliation={lastReconciliation} />}
    </FormScreen>
  );
}
