import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileCog from 'lucide-react-native/icons/file-cog';
import FileX from 'lucide-react-native/icons/file-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ComponentType, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';

import { translateErrors } from '@/i18n/translate-error';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { ProgressBar } from '@/ui/progress-bar';
import type { ScreenProps } from '@/ui/screen';

import { ComparisonStep } from './comparison-step';
import { StartRecoveryContext } from './recovery-context';
import type { RestoreFlow } from './use-restore-flow';

const ICONS = { backup: ArchiveRestore, undo: Undo2, configuration: FileCog };

function StatusContent({ flow: { kind, state, fraction, chooseSource } }: { flow: RestoreFlow }): ReactNode {
  const { t } = useTranslation();
  const startRecovery = use(StartRecoveryContext);
  if (state.step === 'choosing') {
    return (
      <EmptyState
        icon={ICONS[kind]}
        title={t(`restore.${kind}.heading`)}
        message={t(`restore.${kind}.message`)}
        action={{ label: t(`restore.${kind}.choose`), onPress: chooseSource }}
      />
    );
  }
  if (state.step === 'failed') {
    const retryLabel = kind === 'undo' ? t('common.retry') : t('restore.chooseAnother');
    const isCorrupt = state.errors.some(({ code }) => code === 'databaseCorrupt');
    return (
      <EmptyState
        tone="warning"
        icon={FileX}
        title={t('restore.failed')}
        message={translateErrors(t, state.errors)}
        action={
          isCorrupt && startRecovery
            ? { label: t('restore.startRecovery'), onPress: startRecovery }
            : { label: retryLabel, onPress: chooseSource }
        }
      />
    );
  }
  const isChecking = state.step === 'checking';
  return (
    <>
      <EmptyState
        icon={ICONS[kind]}
        title={isChecking ? t('restore.checking') : t('restore.restoring')}
        message={isChecking ? t('restore.checkingMessage') : t('restore.keepOpen')}
      />
      <Card>
        <ProgressBar label={t('restore.progress')} fraction={fraction} />
      </Card>
    </>
  );
}

type RestoreViewProps = {
  flow: RestoreFlow;
  /** `Screen`, or `StandaloneScreen` outside the router. */
  Frame: ComponentType<ScreenProps>;
  onBack?: () => void;
  /** Shown above the first step. */
  notice?: ReactNode;
};

export function RestoreView({ flow, Frame, onBack, notice }: RestoreViewProps): ReactNode {
  const { t } = useTranslation();
  const { kind, state } = flow;
  const frameProps: ScreenProps = { title: t(`restore.${kind}.title`), onBack };
  if (state.step === 'comparing') {
    return <ComparisonStep flow={flow} comparison={state.comparison} Frame={Frame} frameProps={frameProps} />;
  }
  return (
    <Frame {...frameProps}>
      {state.step === 'choosing' && notice}
      <StatusContent flow={flow} />
    </Frame>
  );
}
