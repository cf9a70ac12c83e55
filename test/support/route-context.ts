import { globSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.resolve(__dirname, '../../src/app');
const ROUTE_KEYS = globSync('**/*.{ts,tsx}', { cwd: APP_DIRECTORY }).map(
  (filePath) => `./${filePath.replaceAll(path.sep, '/')}`,
);

/** Metro's `require.context` of src/app. A route's module is loaded when the route is first shown. */
export function createRouteContext({ allowsDeepLinks }: { allowsDeepLinks: boolean }) {
  const keys = ROUTE_KEYS.filter((key) => !(allowsDeepLinks && key === './+native-intent.ts'));
  return Object.assign((key: string) => require(path.join(APP_DIRECTORY, key)), {
    id: APP_DIRECTORY,
    keys: () => keys,
    resolve: (key: string) => key,
  });
}
