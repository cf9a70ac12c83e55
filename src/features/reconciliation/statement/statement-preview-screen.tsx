import { usePreventRemove } from 'expo-router';
import type { TFunction } from 'i18next';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { commitStatement, type StatementOutcome } from '@/core/import/statement/commit-statement';
import {
  previewStatement,
  type ReadyStatement,
  type StatementFile,
  type StatementPreview,
} from '@/core/import/statement/preview-statement';
import type { FileFormat } from '@/core/import/table/file-format';
import type { Account } from '@/db/tables/masters';
import { useCoreQuery } from '@/features/common/use-core-query';
import { useDiscardGuard } from '@/features/common/use-discard-guard';
import { useProgressCommand } from '@/features/common/use-progress-command';
import { FileCard } from '@/features/import/preview/file-card';
import { FormatAnswers, FormatQuestionView } from '@/features/import/preview/format-question';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { useFormatter } from '@/ui/locale';
import { ProgressBar } from '@/ui/progress-bar';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { useToast } from '@/ui/toast';

import { ColumnsSheet } from './columns-sheet';
import { describeStatementError } from './describe-statement-error';
import { applyRowEdits, type RowEdits } from './row-edits';
import { StatementList } from './statement-list';

type StatementPreviewScreenProps = {
  /** Identifies `initialFile` in the query key. */
  fileId: string;
  fileName: string;
  initialFile: StatementFile;
  account: Account;
  onPickFile: () => void;
  onImported: (outcome: StatementOutcome) => void;
};

function getCommitLabel(t: TFunction, { rows }: ReadyStatement): string {
  const matchedCount = rows.filter(({ status }) => status === 'matched').length;
  const newCount = rows.filter(({ status }) => status === 'new').length;
  if (matchedCount > 0 && newCount > 0) return t('statement.preview.commit.both', { matchedCount, newCount });
  if (matchedCount > 0) return t('statement.preview.commit.matched', { count: matchedCount });
  return newCount > 0 ? t('statement.preview.commit.new', { count: newCount }) : t('common.continue');
}

export function StatementPreviewScreen(props: StatementPreviewScreenProps): ReactNode {
  const { fileId, fileName, initialFile, account, onPickFile, onImported } = props;
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const { showToast } = useToast();
  const [file, setFile] = useState(initialFile);
  const [answers, setAnswers] = useState<Partial<FileFormat>>({});
  const [edits, setEdits] = useState<RowEdits>(new Map());
  const [isChoosingColumns, setIsChoosingColumns] = useState(false);

  const commitCommand = useProgressCommand(
    (context, statement: ReadyStatement, onProgress) =>
      commitStatement(context, { fileName, file, statement }, onProgress),
    {
      onSuccess: onImported,
      onFailure(errors) {
        showToast({
          tone: 'error',
          message: errors.map((error) => describeStatementError(t, error)).join(' '),
        });
        void query.refetch();
      },
    },
  );
  const query = useCoreQuery(
    ['statementPreview', fileId, file.columns, answers],
    (context) => previewStatement(context, file, answers),
    // The commit invalidates every query, and this one must not then read the whole file again.
    { isEnabled: !commitCommand.isPending },
  );
  // Other screens would wait for the database until the commit ends.
  usePreventRemove(commitCommand.isPending, () => showToast({ message: t('import.preview.importing') }));
  const { confirmDiscard } = useDiscardGuard(edits.size > 0 && !commitCommand.isPending, () =>
    setEdits(new Map()),
  );

  const preview = query.error ? undefined : query.data;
  const statement = useMemo(
    () => (preview?.status === 'ready' ? { ...preview, rows: applyRowEdits(preview.rows, edits) } : null),
    [preview, edits],
  );
  const openColumns = (): void => setIsChoosingColumns(true);

  function changeColumns(columns: StatementFile['columns']): void {
    setIsChoosingColumns(false);
    setFile({ ...file, columns });
    // A category chosen for a withdrawal does not fit the row once it reads as a deposit.
    const haveAmountsMoved = (['debit', 'credit', 'amount', 'direction'] as const).some(
      (field) => columns[field] !== file.columns[field],
    );
    if (haveAmountsMoved) setEdits(new Map());
  }

  function renderUnreadyPreview(unreadyPreview: StatementPreview): ReactNode {
    switch (unreadyPreview.status) {
      case 'question':
        return (
          <FormatQuestionView
            question={unreadyPreview.question}
            onAnswer={(answer) => setAnswers({ ...answers, ...answer })}
          />
        );
      case 'columnsMissing':
        return (
          <EmptyState
            icon={Columns3}
            title={t('statement.columns.missingTitle')}
            message={t('statement.columns.missingMessage')}
            action={{ label: t('statement.columns.choose'), onPress: openColumns }}
          />
        );
      case 'unreadable':
        return (
          <EmptyState
            tone="warning"
            icon={FileX}
            title={t('import.refused.title')}
            message={describeStatementError(t, unreadyPreview.error)}
            action={{ label: t('import.refused.action'), onPress: onPickFile }}
            secondaryAction={{ label: t('statement.columns.check'), onPress: openColumns }}
          />
        );
      default:
        return null;
    }
  }

  function renderFooter(): ReactNode {
    if (commitCommand.isPending)
      return <ProgressBar label={t('import.preview.importing')} fraction={commitCommand.fraction} />;
    return (
      statement && (
        <Button
          label={getCommitLabel(t, statement)}
          isLoading={query.isFetching}
          onPress={() => commitCommand.run(statement)}
        />
      )
    );
  }

  async function changeFile(): Promise<void> {
    if (await confirmDiscard()) onPickFile();
  }

  const header = (
    <>
      <FileCard
        fileName={fileName}
        subtitle={statement ? `${account.name} · ${formatDateRange(statement.range)}` : account.name}
        onChange={commitCommand.isPending ? undefined : changeFile}
      />
      <FormatAnswers answers={answers} onReset={() => setAnswers({})} />
    </>
  );
  return (
    <Screen title={t('import.preview.title')} isScrollable={!statement} footer={renderFooter()}>
      {statement ? (
        <StatementList
          accountId={account.id}
          statement={statement}
          header={header}
          edits={edits}
          onChangeEdits={setEdits}
          onChangeColumns={openColumns}
          isReadOnly={commitCommand.isPending}
        />
      ) : (
        <>
          {header}
          <QueryView query={query}>{renderUnreadyPreview}</QueryView>
        </>
      )}
      {isChoosingColumns && (
        <ColumnsSheet file={file} onApply={changeColumns} onClose={() => setIsChoosingColumns(false)} />
      )}
    </Screen>
  );
}
