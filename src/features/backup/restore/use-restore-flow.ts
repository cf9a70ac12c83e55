import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { InspectedDocument } from '@/core/backup/inspect-backup';
import type { AppError } from '@/core/common/result';
import { useCommand } from '@/features/common/use-command';
import { useProgress } from '@/features/common/use-progress';

import { applyDocument, type Comparison, prepareComparison, type RestoreKind } from './restore-commands';

type SettledState =
  | { step: 'choosing' }
  | { step: 'failed'; errors: AppError[] }
  | { step: 'comparing'; comparison: Comparison }
  | { step: 'restored' };

export type RestoreFlow = {
  kind: RestoreKind;
  state: SettledState | { step: 'checking' | 'restoring' };
  /** The progress of the steps `checking` and `restoring`. */
  fraction: number;
  chooseSource: () => void;
  startRestore: (document: InspectedDocument) => void;
};

type RestoreOptions = { apply?: typeof applyDocument; onRestored?: () => void };

export function useRestoreFlow(
  kind: RestoreKind,
  { apply = applyDocument, onRestored }: RestoreOptions = {},
): RestoreFlow {
  const { t } = useTranslation();
  const [settledState, setSettledState] = useState<SettledState>({ step: 'choosing' });
  const { fraction, onProgress, resetProgress } = useProgress();
  const onFailure = (errors: AppError[]): void => setSettledState({ step: 'failed', errors });

  const inspectCommand = useCommand(
    (services) => {
      resetProgress();
      return prepareComparison(services, kind, onProgress);
    },
    {
      isSaved: () => false,
      onSuccess: (comparison) => comparison && setSettledState({ step: 'comparing', comparison }),
      onFailure,
    },
  );
  const restoreCommand = useCommand(
    (services, document: InspectedDocument) => {
      resetProgress();
      return apply(services, kind, document, onProgress);
    },
    {
      successMessage: t(`restore.${kind}.done`),
      onSuccess: () => {
        setSettledState({ step: 'restored' });
        onRestored?.();
      },
      onFailure,
    },
  );

  function getState(): RestoreFlow['state'] {
    if (inspectCommand.isPending) return { step: 'checking' };
    return restoreCommand.isPending && settledState.step !== 'restored'
      ? { step: 'restoring' }
      : settledState;
  }

  return {
    kind,
    state: getState(),
    fraction,
    chooseSource: () => void inspectCommand.run(),
    startRestore: (document) => void restoreCommand.run(document),
  };
}
