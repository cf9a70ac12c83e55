import { globSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.resolve(__dirname, '../../src/app');
const ROUTE_KEYS = globSync('**/*.{ts,tsx}', { cwd: APP_DIRECTORY }).map(
  (filePath) => `./${filePath.replaceAll(path.sep, '/')}`,
);
const EDITOR_URL_PATTERN = /\/(edit|new)(\?|$)/;

/**
 * Metro's `require.context` of src/app. A route's module is loaded when the route is first shown.
 * With `initialUrl`, it omits the file that ignores deep links, and puts the tabs beneath a modal editor.
 */
export function createRouteContext(initialUrl?: string) {
  const keys = ROUTE_KEYS.filter((key) => initialUrl === undefined || key !== './+native-intent.ts');

  function loadRoute(key: string) {
    const routeModule = require(path.join(APP_DIRECTORY, key));
    const needsAnchor = key === './_layout.tsx' && EDITOR_URL_PATTERN.test(initialUrl ?? '');
    return needsAnchor ? { ...routeModule, unstable_settings: { anchor: '(tabs)' } } : routeModule;
  }
  return Object.assign(loadRoute, { id: APP_DIRECTORY, keys: () => keys, resolve: (key: string) => key });
}
