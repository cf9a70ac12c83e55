import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders, type AppProvidersProps } from '@/features/shell/app-providers';
import { RootLayout } from '@/features/shell/root-layout';

const ROOT_LAYOUT_PATH = './_layout.tsx';
const appRoutes = require.context('../../src/app', true, /\.tsx?$/);

function InsetLayout(): ReactNode {
  return (
    <SafeAreaProvider>
      <RootLayout />
    </SafeAreaProvider>
  );
}

function loadRoute(routePath: string): ReturnType<typeof appRoutes> {
  const route = appRoutes(routePath);
  return routePath === ROOT_LAYOUT_PATH ? { ...route, default: InsetLayout } : route;
}

const routes = Object.assign(loadRoute, appRoutes);

/** `Root` with the page's safe-area insets, which `ExpoRoot` replaces with zeros in a browser. */
export function InsetRoot(props: Omit<AppProvidersProps, 'children'>): ReactNode {
  return (
    <AppProviders {...props}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
