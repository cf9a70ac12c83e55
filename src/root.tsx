import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders, type AppProvidersProps } from '@/features/shell/app-providers';

const routes = require.context('./app', true, /\.tsx?$/);

// `AppProviders` hides the splash screen when it has a first screen to show.
void preventAutoHideAsync();

export function Root(props: Omit<AppProvidersProps, 'children'>): ReactNode {
  return (
    <AppProviders {...props}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
