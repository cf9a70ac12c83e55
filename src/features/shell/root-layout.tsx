import { type NativeStackNavigationOptions, Stack, useSitemap } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { ScreenFocusProvider } from '@/features/common/screen-focus';
import { useOptionalOrganisation } from '@/features/settings/use-organisation';
import { Concealable } from '@/ui/concealable';
import { useTheme } from '@/ui/theme/theme';

const TABS_ROUTE_NAME = '(tabs)';
const FIRST_RUN_ROUTE_PATTERN = /^first-run(\/|$)/;
const EDITOR_ROUTE_PATTERN = /(^|\/)(edit|new)$/;
const EDITOR_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
};

/** On iOS a modal screen is outside the root view, so hiding that view does not hide it. */
function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <Concealable>
      <ScreenFocusProvider>{children}</ScreenFocusProvider>
    </Concealable>
  );
}

function renderScreen(name: string): ReactNode {
  return (
    <Stack.Screen key={name} name={name} options={EDITOR_ROUTE_PATTERN.test(name) ? EDITOR_OPTIONS : {}} />
  );
}

/** `Stack.Protected` guards only the screens that it lists, so they come from the sitemap and none is missed. */
function useRouteNames(): string[] {
  const routes = useSitemap()?.children ?? [];
  return routes.map(({ contextKey }) => contextKey.replace(/^\.\/|(\/_layout)?\.tsx$/g, ''));
}

/** Routes under `first-run` exist only before the organisation does, and all others only after. */
export function RootLayout(): ReactNode {
  const { colors } = useTheme();
  const hasOrganisation = useOptionalOrganisation() !== null;
  // The first route is the one that replaces a route whose guard fails.
  const routeNames = [TABS_ROUTE_NAME, ...useRouteNames().filter((name) => name !== TABS_ROUTE_NAME)];
  return (
    <Stack
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      <Stack.Protected guard={hasOrganisation}>
        {routeNames.filter((name) => !FIRST_RUN_ROUTE_PATTERN.test(name)).map(renderScreen)}
      </Stack.Protected>
      <Stack.Protected guard={!hasOrganisation}>
        {routeNames.filter((name) => FIRST_RUN_ROUTE_PATTERN.test(name)).map(renderScreen)}
      </Stack.Protected>
    </Stack>
  );
}
