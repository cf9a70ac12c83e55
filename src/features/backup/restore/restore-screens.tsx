import { router, usePreventRemove } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { Screen } from '@/ui/screen';

import type { RestoreKind } from './restore-commands';
import { RestoreView } from './restore-view';
import { useRestoreFlow } from './use-restore-flow';

function RestoreRoute({ kind, isFirstRun = false }: { kind: RestoreKind; isFirstRun?: boolean }): ReactNode {
  const flow = useRestoreFlow(kind);
  const { step } = flow.state;
  // Every other screen would wait for the database until the restore ends.
  usePreventRemove(step === 'restoring', () => {});
  useEffect(() => {
    // After first run, the root layout opens the Dashboard by itself.
    if (step === 'restored' && !isFirstRun) router.dismissTo('/');
  }, [step, isFirstRun]);
  return <RestoreView flow={flow} Frame={Screen} />;
}

export function RestoreScreen(): ReactNode {
  return <RestoreRoute kind="backup" />;
}

export function UndoRestoreScreen(): ReactNode {
  return <RestoreRoute kind="undo" />;
}

export function FirstRunRestoreScreen(): ReactNode {
  return <RestoreRoute kind="backup" isFirstRun />;
}

export function FirstRunConfigurationScreen(): ReactNode {
  return <RestoreRoute kind="configuration" isFirstRun />;
}
