import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';

import { getCurrency } from '@/core/common/currency';
import { resetLock } from '@/core/lock/reset-lock';
import { DatabaseTooNewError } from '@/db/errors';
import type { Database } from '@/db/tables';
import { StartRecoveryContext } from '@/features/backup/restore/recovery-context';
import { RecoveryScreen } from '@/features/backup/restore/recovery-screen';
import { preloadOrganisation, useOptionalOrganisation } from '@/features/settings/use-organisation';
import type { DeviceServices, Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';
import { TodayProvider } from '@/services/today';
import { LocaleProvider } from '@/ui/locale';

import { FailureScreen } from './failure-screen';

export type DatabaseProviderProps = {
  services: DeviceServices;
  /** Called at launch, and again each time the user retries after it failed. */
  openDatabase: () => Promise<Database>;
  children: ReactNode;
};

type Startup =
  | { status: 'ready'; services: Services; queryClient: QueryClient }
  | { status: 'cannotOpen' | 'databaseTooNew' | 'recovering' };

// The default, a zero timeout, delays each result: React Native runs timers with its next frame.
notifyManager.setScheduler(queueMicrotask);

/** Data is local and changes only through the app, so a query runs again only when it is invalidated. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', retry: false },
    },
  });
}

/** A recovery renames the file, which must not be open then. */
async function closeDatabase(database?: Database): Promise<void> {
  await database?.destroy().catch(console.error);
}

async function startApp(
  deviceServices: DeviceServices,
  openDatabase: () => Promise<Database>,
): Promise<Startup> {
  let database: Database | undefined;
  try {
    database = await openDatabase();
    const services = { ...deviceServices, database };
    const queryClient = createQueryClient();
    const organisation = await preloadOrganisation(queryClient, services);
    if (organisation === null) await resetLock(services);
    return { status: 'ready', services, queryClient };
  } catch (error) {
    console.error(error);
    await closeDatabase(database);
    return { status: error instanceof DatabaseTooNewError ? 'databaseTooNew' : 'cannotOpen' };
  }
}

function CurrencyProvider({ children }: { children: ReactNode }): ReactNode {
  const organisation = useOptionalOrganisation();
  const currency = organisation ? getCurrency(organisation.currencyCode) : undefined;
  return <LocaleProvider currency={currency}>{children}</LocaleProvider>;
}

/** Opens the database, then provides the services and everything that is read from it. */
export function DatabaseProvider({ services, openDatabase, children }: DatabaseProviderProps): ReactNode {
  const [startup, setStartup] = useState<Startup | null>(null);
  useEffect(() => {
    if (startup === null) void startApp(services, openDatabase).then(setStartup);
    else void hideSplashScreen();
  }, [startup, services, openDatabase]);

  function startRecovery(): void {
    const database = startup?.status === 'ready' ? startup.services.database : undefined;
    void closeDatabase(database).then(() => setStartup({ status: 'recovering' }));
  }

  if (startup === null) return null;
  if (startup.status !== 'ready') {
    const restartApp = (): void => setStartup(null);
    if (startup.status === 'recovering') return <RecoveryScreen services={services} onClose={restartApp} />;
    const onRestore = startup.status === 'cannotOpen' ? startRecovery : undefined;
    return <FailureScreen failure={startup.status} onRetry={restartApp} onRestore={onRestore} />;
  }
  return (
    <ServicesContext value={startup.services}>
      <QueryClientProvider client={startup.queryClient}>
        <TodayProvider>
          <StartRecoveryContext value={startRecovery}>
            <CurrencyProvider>{children}</CurrencyProvider>
          </StartRecoveryContext>
        </TodayProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
