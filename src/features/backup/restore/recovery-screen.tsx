import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeviceServices } from '@/services/services';
import { ServicesContext, useServices } from '@/services/services-context';
import { Banner } from '@/ui/banner';
import { QueryFallback } from '@/ui/query-view';
import { StandaloneScreen } from '@/ui/screen';

import { applyDocument } from './restore-commands';
import { RestoreView } from './restore-view';
import { useRestoreFlow } from './use-restore-flow';

type RecoveryScreenProps = {
  services: DeviceServices;
  /** Starts the app again, on the restored database if there is one. */
  onClose: () => void;
};

const restoreAndActivate: typeof applyDocument = async (services, ...parameters) => {
  const result = await applyDocument(services, ...parameters);
  if (result.ok) {
    await services.database.destroy();
    await services.databaseRecovery.activateReplacement();
  }
  return result;
};

function RecoveryFlow({ onClose }: Pick<RecoveryScreenProps, 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const flow = useRestoreFlow('backup', { apply: restoreAndActivate, onRestored: onClose });

  function cancelRecovery(): void {
    if (flow.state.step !== 'restoring') void database.destroy().finally(onClose);
  }

  const notice = <Banner message={t('restore.recoveryNotice')} />;
  return <RestoreView flow={flow} Frame={StandaloneScreen} notice={notice} onBack={cancelRecovery} />;
}

function ReplacementProvider({ services, onClose }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  const query = useQuery({
    networkMode: 'always',
    retry: false,
    gcTime: 0,
    queryKey: ['replacement'],
    queryFn: async () => ({ ...services, database: await services.databaseRecovery.openReplacement() }),
    // The restore invalidates every query, and opening again would empty the replacement.
    staleTime: 'static',
  });
  if (!query.data) {
    return (
      <StandaloneScreen title={t('restore.backup.title')} onBack={onClose}>
        <QueryFallback query={query} />
      </StandaloneScreen>
    );
  }
  return (
    <ServicesContext value={query.data}>
      <RecoveryFlow onClose={onClose} />
    </ServicesContext>
  );
}

/** Restores into a new database, which replaces the unreadable one only once it is complete. */
export function RecoveryScreen(props: RecoveryScreenProps): ReactNode {
  const [queryClient] = useState(() => new QueryClient());
  return (
    <QueryClientProvider client={queryClient}>
      <ReplacementProvider {...props} />
    </QueryClientProvider>
  );
}
