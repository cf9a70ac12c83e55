import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { groupBy } from '@/core/common/group-by';
import { payPayrollRun } from '@/core/labour/payroll/payments';
import type { RunDetails, RunLine } from '@/core/labour/payroll/run-details';
import { type AccountWithBalance, listAccountBalances } from '@/core/ledger/balances';
import { findDefaultAccount } from '@/core/ledger/default-account';
import { FormScreen } from '@/features/common/form/form-containers';
import { FallbackScreen } from '@/features/common/query-screen';
import { useCoreQuery } from '@/features/common/use-core-query';
import { MasterPicker } from '@/features/masters/pickers/master-picker';
import { Amount } from '@/ui/amount';
import { Banner } from '@/ui/banner';
import { getRowPosition } from '@/ui/card';
import { Avatar } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';
import { goBack } from '@/ui/navigation';
import { SectionHeader } from '@/ui/section-header';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme/metrics';
import { VirtualisedList } from '@/ui/virtualised-list';

import { AccountPayouts } from './account-payouts';
import { PaymentFields } from './payment-fields';
import { useRunDetails, useRunTitle } from './run-queries';
import { usePaymentForm } from './use-payment-form';

export function PaymentScreen(): ReactNode {
  const { t } = useTranslation();
  const { runId } = useLocalSearchParams<{ runId: string }>();
  // The screen of the run, which this one covers, has already loaded it.
  const runQuery = useRunDetails(runId);
  const accountsQuery = useCoreQuery(['paymentAccounts'], async (context) => ({
    accounts: await listAccountBalances(context),
    defaultAccountId: (await findDefaultAccount(context))?.id ?? null,
  }));
  const failedQuery = [runQuery, accountsQuery].find(({ error }) => error);
  if (failedQuery || !runQuery.data || !accountsQuery.data) {
    return (
      <FallbackScreen query={failedQuery ?? runQuery} variant="modal" title={t('payroll.payment.title')} />
    );
  }
  return <PaymentForm details={runQuery.data} {...accountsQuery.data} />;
}

type PaymentFormProps = {
  details: RunDetails;
  accounts: AccountWithBalance[];
  defaultAccountId: string | null;
};

function PaymentForm({
  details: { run, lines, totals },
  accounts,
  defaultAccountId,
}: PaymentFormProps): ReactNode {
  const { t } = useTranslation();
  const getRunTitle = useRunTitle();
  const [selectedLine, setSelectedLine] = useState<RunLine | null>(null);
  const form = usePaymentForm({
    defaultAccountId,
    command: (context, values) => payPayrollRun(context, { payrollRunId: run.id, ...values }),
    onPaid: goBack,
  });
  const [runAccountId, accountIdsByPersonId] = useWatch({
    control: form.control,
    name: ['accountId', 'accountIdsByPersonId'],
  });
  const payableLines = lines.filter(({ net }) => net > 0);
  const getAccountId = (line: RunLine): string | null => accountIdsByPersonId[line.personId] ?? runAccountId;

  const header = (
    <Column style={{ paddingBottom: SPACING.md }}>
      <PaymentFields form={form} run={run} />
      <AccountPayouts accounts={accounts} linesByAccountId={groupBy(payableLines, getAccountId)} />
      {payableLines.length > 0 && (
        <>
          <SectionHeader title={t('payroll.run.workers')} />
          <Text variant="secondary">{t('payroll.payment.workersHint')}</Text>
        </>
      )}
    </Column>
  );
  return (
    <FormScreen
      form={form}
      title={t('payroll.payment.title')}
      subtitle={getRunTitle(run)}
      isScrollable={false}
      submitLabel={totals.net > 0 ? t('payroll.run.pay', { amount: totals.net }) : t('payroll.run.markPaid')}
    >
      <VirtualisedList
        data={payableLines}
        keyExtractor={({ personId }) => personId}
        ListHeaderComponent={header}
        ListEmptyComponent={<Banner tone="info" message={t('payroll.payment.nothingToPay')} />}
        renderItem={({ item: line, index }) => (
          <ListRow
            position={getRowPosition(index, payableLines.length)}
            leading={<Avatar name={line.personName} />}
            title={line.personName}
            subtitle={accounts.find(({ id }) => id === getAccountId(line))?.name}
            trailing={<Amount amount={line.net} />}
            onPress={() => setSelectedLine(line)}
          />
        )}
      />
      {selectedLine && (
        <MasterPicker
          table="accounts"
          title={t('payroll.payment.accountFor', { name: selectedLine.personName })}
          value={getAccountId(selectedLine)}
          onChange={(id) =>
            id &&
            form.setValue(
              'accountIdsByPersonId',
              { ...accountIdsByPersonId, [selectedLine.personId]: id },
              { shouldDirty: true },
            )
          }
          onClose={() => setSelectedLine(null)}
        />
      )}
    </FormScreen>
  );
}
