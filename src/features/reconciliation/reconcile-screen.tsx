import { useLocalSearchParams } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type DraftSummary, getReconciliationSummary } from '@/core/reconciliation/reconciliation-summary';
import type { Account } from '@/db/tables/masters';
import { FallbackScreen } from '@/features/common/query-screen';
import { useCoreQuery } from '@/features/common/use-core-query';
import { EmptyState } from '@/ui/empty-state';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/screen';

import { DraftScreen } from './draft-screen';
import { StartScreen } from './start-screen';

function FinishedScreen({ account, draft }: { account: Account; draft: DraftSummary }): ReactNode {
  const { t } = useTranslation();
  const sentences: string[] = [
    t('reconciliation.finish.doneMessage', { amount: draft.balance, date: draft.date }),
  ];
  if (draft.unclearedCount > 0)
    sentences.push(t('reconciliation.finish.carried', { count: draft.unclearedCount }));
  return (
    <Screen title={t('reconciliation.title')}>
      <EmptyState
        icon={CheckCheck}
        title={t('reconciliation.finish.doneTitle', { account: account.name })}
        message={sentences.join(' ')}
        action={{ label: t('common.done'), onPress: goBack }}
      />
    </Screen>
  );
}

/** The steps of reconciling one account: its date and balance, the ticks, and the outcome. */
export function ReconcileScreen(): ReactNode {
  const { t } = useTranslation();
  const { accountId } = useLocalSearchParams<{ accountId: string }>();
  const [finishedDraft, setFinishedDraft] = useState<DraftSummary | null>(null);
  const query = useCoreQuery(['reconciliationSummary', accountId], (context) =>
    getReconciliationSummary(context, accountId),
  );

  const summary = query.error ? undefined : query.data;
  if (!summary) {
    return <FallbackScreen query={query} title={t('reconciliation.title')} />;
  }
  if (finishedDraft) return <FinishedScreen account={summary.account} draft={finishedDraft} />;
  if (!summary.draft) return <StartScreen summary={summary} />;
  return <DraftScreen summary={summary} draft={summary.draft} onFinished={setFinishedDraft} />;
}
