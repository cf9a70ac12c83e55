import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getToday } from '@/core/common/calendar-date';
import { FileError, type WritableFile } from '@/core/common/devices/files';
import type { ProgressListener } from '@/core/common/progress';
import { translateError } from '@/i18n/translate-error';
import { useServices } from '@/services/services-context';
import { useToast } from '@/ui/toast';

import { useExclusiveTask } from './use-exclusive-task';
import { useProgress } from './use-progress';

export type ShareRequest = {
  /** ASCII, in camel or kebab case. `wageSheet` gives `wage-sheet-2026-04-30.csv`. */
  baseName: string;
} & (
  | { extension: 'csv' | 'json'; write: (file: WritableFile, onProgress: ProgressListener) => Promise<void> }
  /** `print` creates a file called `fileName` in the cache and resolves to its URI. */
  | { extension: 'pdf'; print: (fileName: string) => Promise<string> }
);

export type FileSharing = {
  /** Resolves to true once the share sheet has closed, to false after an error, and to undefined for a second tap. */
  shareFile: (request: ShareRequest) => Promise<boolean | undefined>;
  isPending: boolean;
  /** The progress of `write`, from 0 to 1. */
  fraction: number;
};

function convertToKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Writes a dated file to the cache and opens the share sheet for it. */
export function useShareFile(): FileSharing {
  const { clock, fileCache, haptics, shareSheet } = useServices();
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { fraction, onProgress, resetProgress } = useProgress();
  const [isPending, setIsPending] = useState(false);

  async function createFile(request: ShareRequest): Promise<string> {
    const fileName = `${convertToKebabCase(request.baseName)}-${getToday(clock)}.${request.extension}`;
    if (request.extension === 'pdf') return request.print(fileName);
    const file = await fileCache.createFile(fileName);
    await request.write(file, onProgress);
    return file.uri;
  }

  async function shareFile(request: ShareRequest): Promise<boolean> {
    resetProgress();
    setIsPending(true);
    try {
      await shareSheet.shareFile(await createFile(request), request.extension);
      return true;
    } catch (error) {
      if (!(error instanceof FileError)) console.error(error);
      const code = error instanceof FileError ? error.code : 'fileWriteFailed';
      haptics.notifyError();
      showToast({ tone: 'error', message: translateError(t, { code }) });
      return false;
    } finally {
      setIsPending(false);
    }
  }

  return { shareFile: useExclusiveTask(shareFile), isPending, fraction };
}
