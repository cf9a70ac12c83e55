import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isCountedAccount } from '@/core/reconciliation/account-entries';
import type { DraftSummary, ReconciliationSummary } from '@/core/reconciliation/reconciliation-summary';
import type { Account } from '@/db/tables/masters';
import { getHistoryHref } from '@/features/history/history-href';
import { Amount } from '@/ui/amount';
import { Button } from '@/ui/button';
import { Card, Divider } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { KeyValueRow } from '@/ui/key-value-row';
import { Screen } from '@/ui/screen';
import { SplitLine } from '@/ui/split-line';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { FinishFooter } from './finish-footer';
import { ImportStatementCard } from './import-statement-card';
import { ChangedBalanceBanner, LastReconciliationSection } from './last-reconciliation';
import { describeLastReconciliation, getMethodKey } from './reconciliation-text';
import { StatedBalanceSheet } from './stated-balance-form';
import { TickList } from './tick-list';
import { useAddMissingEntry } from './use-add-missing-entry';

type BalanceCardProps = { account: Account; draft: DraftSummary; onChange: () => void };

function BalanceCard({ account, draft, onChange }: BalanceCardProps): ReactNode {
  const { t } = useTranslation();
  const method = getMethodKey(account);
  const changeLink = (
    <Text variant="label" color="link">
      {t('common.change')}
    </Text>
  );
  return (
    <Card>
      <Touchable role="button" accessibilityHint={t('reconciliation.draft.changeLabel')} onPress={onChange}>
        <SplitLine end={changeLink}>
          <Text variant="secondary">{t(`reconciliation.draft.stated.${method}`, { date: draft.date })}</Text>
        </SplitLine>
        <Amount amount={draft.balance} size="large" />
      </Touchable>
      <Divider />
      <KeyValueRow
        label={t(`reconciliation.draft.cleared.${method}`)}
        value={<Amount amount={draft.clearedBalance} />}
      />
      {!isCountedAccount(account) && (
        <KeyValueRow
          label={t('reconciliation.draft.uncleared', { count: draft.unclearedCount })}
          value={<Amount amount={draft.unclearedTotal} isSigned color="textSecondary" />}
        />
      )}
    </Card>
  );
}

type DraftScreenProps = {
  summary: ReconciliationSummary;
  draft: DraftSummary;
  onFinished: (draft: DraftSummary) => void;
};

export function DraftScreen({ summary, draft, onFinished }: DraftScreenProps): ReactNode {
  const { t } = useTranslation();
  const { account, lastReconciliation } = summary;
  const [isChangingBalance, setIsChangingBalance] = useState(false);
  const addMissingEntry = useAddMissingEntry(draft);
  const isCounted = isCountedAccount(account);
  const addLabel = t('reconciliation.draft.addEntry');

  function openHistory(): void {
    router.navigate(
      getHistoryHref({ accountIds: [account.id], isBalance: true, endDate: draft.date }, account.name),
    );
  }

  const header = (
    <>
      <BalanceCard account={account} draft={draft} onChange={() => setIsChangingBalance(true)} />
      <ChangedBalanceBanner summary={summary} />
    </>
  );
  const footer = (
    <>
      <Button variant="secondary" icon={Plus} label={addLabel} onPress={addMissingEntry} />
      {isCounted ? (
        <Button
          variant="secondary"
          icon={ReceiptText}
          label={t('reconciliation.draft.seeHistory')}
          onPress={openHistory}
        />
      ) : (
        <ImportStatementCard accountId={account.id} />
      )}
      {lastReconciliation && <LastReconciliationSection reconciliation={lastReconciliation} />}
    </>
  );
  return (
    <Screen
      title={account.name}
      subtitle={describeLastReconciliation(t, lastReconciliation?.date)}
      headerRight={
        !isCounted && (
          <Chip icon={Plus} label={t('common.add')} accessibilityLabel={addLabel} onPress={addMissingEntry} />
        )
      }
      isScrollable={isCounted}
      footer={<FinishFooter account={account} draft={draft} onFinished={onFinished} />}
    >
      {isCounted ? (
        <>
          {header}
          {footer}
        </>
      ) : (
        <TickList draft={draft} header={header} footer={footer} />
      )}
      {isChangingBalance && (
        <StatedBalanceSheet account={account} draft={draft} onClose={() => setIsChangingBalance(false)} />
      )}
    </Screen>
  );
}
