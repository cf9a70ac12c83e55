import { useState } from 'react';

import { FileError, type ReadableFile } from '@/core/common/devices/files';
import { createFailure, type Result } from '@/core/common/result';
import { checkFileSize } from '@/core/import/table/decode-file';
import { useExclusiveTask } from '@/features/common/use-exclusive-task';
import { useServices } from '@/services/services-context';

type PickedFile<Content> = {
  /** Differs for each pick, also of the same file. Use it as the key of state that belongs to the file. */
  id: string;
  name: string;
  result: Result<Content>;
};

type TableFile<Content> = {
  pickedFile: PickedFile<Content> | null;
  isReading: boolean;
  /** Cancelling the picker keeps the current file. */
  pickFile: () => Promise<void>;
  clearFile: () => void;
};

function convertFileError(error: unknown): Result<never> {
  if (!(error instanceof FileError)) console.error(error);
  return createFailure({ code: 'fileReadFailed' });
}

/** Opens the document picker and passes the bytes of a file within the size limit to `readContent`. */
export function useTableFile<Content>(
  readContent: (name: string, bytes: Uint8Array) => Promise<Result<Content>>,
): TableFile<Content> {
  const { documentPicker, generateId, haptics } = useServices();
  const [pickedFile, setPickedFile] = useState<PickedFile<Content> | null>(null);
  const [isReading, setIsReading] = useState(false);

  async function readFile(file: ReadableFile): Promise<Result<Content>> {
    const sizeResult = checkFileSize(file.byteCount);
    return sizeResult.ok ? readContent(file.name, await file.readBytes(0, file.byteCount)) : sizeResult;
  }

  function showResult(name: string, result: Result<Content>): void {
    if (!result.ok) haptics.notifyError();
    setPickedFile({ id: generateId(), name, result });
  }

  async function pickFile(): Promise<void> {
    try {
      const file = await documentPicker.pickFile('table');
      if (!file) return;
      setIsReading(true);
      showResult(file.name, await readFile(file));
    } catch (error) {
      showResult('', convertFileError(error));
    } finally {
      setIsReading(false);
    }
  }

  // The native picker rejects a second call while it is open.
  return {
    pickedFile,
    isReading,
    pickFile: useExclusiveTask(pickFile),
    clearFile: () => setPickedFile(null),
  };
}
