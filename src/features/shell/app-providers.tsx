import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { LockGate } from '@/features/lock/lock-gate';
import { PreferencesProvider } from '@/services/preferences';
import { ToastProvider } from '@/ui/toast';

import { AppearanceProvider } from './appearance-provider';
import { DatabaseProvider, type DatabaseProviderProps } from './database-provider';
import { ErrorBoundary } from './error-boundary';

export type AppProvidersProps = DatabaseProviderProps;

export function AppProviders({ services, openDatabase, children }: AppProvidersProps): ReactNode {
  // Not right after sharing, when the receiving app may still be reading the file.
  useEffect(() => void services.fileCache.deleteFiles().catch(console.error), [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PreferencesProvider services={services}>
            <AppearanceProvider services={services}>
              <ErrorBoundary>
                <ToastProvider>
                  <DatabaseProvider services={services} openDatabase={openDatabase}>
                    <LockGate>{children}</LockGate>
                  </DatabaseProvider>
                </ToastProvider>
              </ErrorBoundary>
            </AppearanceProvider>
          </PreferencesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
