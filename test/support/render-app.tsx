import { act, render, userEvent } from '@testing-library/react-native';
import { ExpoRoot, type Href, router } from 'expo-router';

import type { Database } from '@/db/tables';
import { AppProviders } from '@/features/shell/app-providers';
import { goBack } from '@/ui/navigation';

import { installAppStateFake } from './app-state';
import { createFakeServices, type FakeServices } from './fake-services';
import { createRouteContext } from './route-context';
import type { TestContext } from './test-context';

interface RenderAppOptions {
  /** The first screen, in place of the Dashboard. */
  url?: string;
  /** Pass the services of an earlier call to restart the app on the same phone. */
  services?: FakeServices;
  openDatabase?: () => Promise<Database>;
}

/** Launches the app with its real routes on the database of `context`. Await a `findBy` query next. */
export async function renderApp(context: TestContext, options: RenderAppOptions = {}) {
  const {
    url,
    services = createFakeServices(context),
    openDatabase = async () => context.database,
  } = options;
  installAppStateFake();
  const routes = createRouteContext(url);
  await render(
    <AppProviders services={services} openDatabase={openDatabase}>
      <ExpoRoot context={routes} location={url} />
    </AppProviders>,
  );
  return { services, user: userEvent.setup() };
}

export async function navigateTo(href: Href) {
  await act(async () => router.navigate(href));
}

/** Leaves the current screen, as Back does. */
export async function navigateBack() {
  await act(async () => goBack());
}
