import { usePreventRemove } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { commitImport, type CommitRequest, listRowsToImport } from '@/core/import/commit-import';
import { previewImport } from '@/core/import/preview-import';
import type { ImportFile } from '@/core/import/read-import-file';
import type { FileFormat } from '@/core/import/table/file-format';
import type { ImportBatch } from '@/db/tables/import';
import { useCommand } from '@/features/common/use-command';
import { useCoreQuery } from '@/features/common/use-core-query';
import { useProgress } from '@/features/common/use-progress';
import { translateErrors } from '@/i18n/translate-error';
import { Button } from '@/ui/button';
import { ProgressBar } from '@/ui/progress-bar';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { useToast } from '@/ui/toast';

import { FileCard } from './preview/file-card';
import { FormatAnswers, FormatQuestionView } from './preview/format-question';
import { MissingPartiesSwitch } from './preview/missing-parties-switch';
import { PreviewList } from './preview/preview-list';

type PreviewScreenProps = {
  /** Identifies `file` in the query key. */
  fileId: string;
  file: ImportFile;
  onPickFile: () => void;
  onImported: (batch: ImportBatch) => void;
};

export function PreviewScreen({ fileId, file, onPickFile, onImported }: PreviewScreenProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [answers, setAnswers] = useState<Partial<FileFormat>>({});
  const [createsMissingParties, setCreatesMissingParties] = useState(false);
  const [includedRowNumbers, setIncludedRowNumbers] = useState<ReadonlySet<number>>(new Set());
  const { fraction, onProgress, resetProgress } = useProgress();

  const commitCommand = useCommand(
    (context, request: CommitRequest) => {
      resetProgress();
      return commitImport(context, request, onProgress);
    },
    {
      onSuccess: onImported,
      onFailure(errors) {
        showToast({ tone: 'error', message: translateErrors(t, errors) });
        if (errors.some(({ code }) => code === 'previewOutdated')) void query.refetch();
      },
    },
  );
  const query = useCoreQuery(
    ['importPreview', fileId, answers, createsMissingParties],
    (context) => previewImport(context, file, { answers, createsMissingParties }, onProgress),
    // The commit invalidates every query, and this one must not then check the whole file again.
    { keepsPreviousData: true, isEnabled: !commitCommand.isPending },
  );
  // Other screens would wait for the database until the commit ends.
  usePreventRemove(commitCommand.isPending, () => showToast({ message: t('import.preview.importing') }));

  const preview = query.data?.status === 'ready' && !query.error ? query.data.preview : null;
  const request = useMemo(
    () => preview && { preview, includedDuplicateRowNumbers: includedRowNumbers },
    [preview, includedRowNumbers],
  );
  const rowsToImport = useMemo(() => (request ? listRowsToImport(request) : []), [request]);

  function renderFooter(): ReactNode {
    if (commitCommand.isPending)
      return <ProgressBar label={t('import.preview.importing')} fraction={fraction} />;
    if (query.isFetching) return <ProgressBar label={t('import.preview.checking')} fraction={fraction} />;
    if (!request) return null;
    const count = rowsToImport.length;
    const label = count > 0 ? t(`import.commit.${file.target}`, { count }) : t('import.preview.nothing');
    return <Button label={label} isDisabled={count === 0} onPress={() => commitCommand.run(request)} />;
  }

  const fileCard = (
    <FileCard
      fileName={file.name}
      subtitle={`${t('import.preview.rowCount', { count: file.rows.length })} · ${t(`import.targets.${file.target}.name`)}`}
      onChange={commitCommand.isPending ? undefined : onPickFile}
    />
  );
  return (
    <Screen title={t('import.preview.title')} isScrollable={!preview} footer={renderFooter()}>
      {!preview && fileCard}
      <QueryView query={query}>
        {(outcome) =>
          outcome.status === 'question' ? (
            <FormatQuestionView
              question={outcome.question}
              onAnswer={(answer) => setAnswers({ ...answers, ...answer })}
            />
          ) : (
            <PreviewList
              preview={outcome.preview}
              fileCard={fileCard}
              includedRowNumbers={includedRowNumbers}
              onChangeIncludedRows={setIncludedRowNumbers}
              isReadOnly={commitCommand.isPending}
              options={
                <>
                  <FormatAnswers answers={answers} onReset={() => setAnswers({})} />
                  <MissingPartiesSwitch
                    preview={outcome.preview}
                    rowsToImport={rowsToImport}
                    value={createsMissingParties}
                    onChange={setCreatesMissingParties}
                    isDisabled={commitCommand.isPending || query.isFetching}
                  />
                </>
              }
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
