import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppError } from '@/core/common/result';
import { translateErrors } from '@/i18n/translate-error';
import type { Action } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';

import { FileCard } from './file-card';

type FileRefusalProps = {
  fileName: string;
  errors: AppError[];
  onPickFile: () => void;
  secondaryAction?: Action;
};

/** The cause of a refused file and its remedy. */
export function FileRefusal({ fileName, errors, onPickFile, secondaryAction }: FileRefusalProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {fileName !== '' && <FileCard fileName={fileName} />}
      <EmptyState
        tone="warning"
        icon={FileX}
        title={t('import.refused.title')}
        message={translateErrors(t, errors)}
        action={{ label: t('import.refused.action'), onPress: onPickFile }}
        secondaryAction={secondaryAction}
      />
    </>
  );
}
