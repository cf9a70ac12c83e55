import { router, useLocalSearchParams } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatementOutcome } from '@/core/import/statement/commit-statement';
import { readStatementFile } from '@/core/import/statement/preview-statement';
import { isCountedAccount } from '@/core/reconciliation/account-entries';
import type { Account } from '@/db/tables/masters';
import { FallbackScreen } from '@/features/common/query-screen';
import { FileRefusal } from '@/features/import/preview/file-refusal';
import { useTableFile } from '@/features/import/use-table-file';
import { useMasters } from '@/features/masters/master-queries';
import { useServices } from '@/services/services-context';
import { EmptyState } from '@/ui/empty-state';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/screen';

import { getReconcileHref } from '../reconciliation-href';
import { ChooseStatementScreen } from './choose-statement-screen';
import { StatementPreviewScreen } from './statement-preview-screen';

function ImportedScreen({ account, outcome }: { account: Account; outcome: StatementOutcome }): ReactNode {
  const { t } = useTranslation();
  const { matchedCount, newCount, hasDraft } = outcome;
  const hasRows = matchedCount + newCount > 0;
  const sentences = [
    hasRows && t('statement.done.counts', { matchedCount, newCount }),
    hasDraft && t('statement.done.hasDraft'),
  ];
  return (
    <Screen title={t('statement.title')}>
      <EmptyState
        icon={CheckCheck}
        title={t(hasRows ? 'statement.done.title' : 'statement.done.nothingTitle')}
        message={sentences.filter(Boolean).join(' ')}
        action={{
          label: t('statement.done.reconcile', { account: account.name }),
          onPress: () => router.dismissTo(getReconcileHref(account.id)),
        }}
        secondaryAction={{ label: t('common.notNow'), onPress: goBack }}
      />
    </Screen>
  );
}

function StatementSteps({ accounts }: { accounts: Account[] }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const params = useLocalSearchParams<{ accountId?: string }>();
  const [chosenId, setChosenId] = useState(params.accountId);
  const [outcome, setOutcome] = useState<StatementOutcome | null>(null);
  const account = accounts.length === 1 ? accounts[0] : accounts.find(({ id }) => id === chosenId);
  const { pickedFile, isReading, pickFile } = useTableFile((_, bytes) =>
    readStatementFile(services, account?.id ?? '', bytes),
  );

  if (!account || !pickedFile || isReading) {
    return (
      <ChooseStatementScreen
        // An account that the route names is not offered for change.
        accounts={params.accountId && account ? [account] : accounts}
        accountId={account?.id}
        onChangeAccount={setChosenId}
        isReading={isReading}
        onPickFile={pickFile}
      />
    );
  }
  if (outcome) return <ImportedScreen account={account} outcome={outcome} />;
  const { id, name, result } = pickedFile;
  if (!result.ok) {
    return (
      <Screen title={t('statement.title')}>
        <FileRefusal fileName={name} errors={result.errors} onPickFile={pickFile} />
      </Screen>
    );
  }
  return (
    <StatementPreviewScreen
      key={id}
      fileId={id}
      fileName={name}
      initialFile={result.value}
      account={account}
      onPickFile={pickFile}
      onImported={setOutcome}
    />
  );
}

/** The steps of one statement import: the account and file, the preview, and the outcome. */
export function StatementScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useMasters('accounts');
  if (query.data) {
    return (
      <StatementSteps
        accounts={query.data.filter((account) => !account.isArchived && !isCountedAccount(account))}
      />
    );
  }
  return <FallbackScreen query={query} title={t('statement.title')} />;
}
