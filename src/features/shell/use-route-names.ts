import { useSitemap } from 'expo-router';

/**
 * The screen names of the root layout, or of its child layout in `directory`. Tabs and `Stack.Protected` act
 * only on the screens that a layout lists, so the layouts list all of their route files.
 */
export function useRouteNames(directory?: string): string[] {
  const root = useSitemap();
  const prefix = directory === undefined ? './' : `./${directory}/`;
  const layout =
    directory === undefined ? root : root?.children.find(({ contextKey }) => contextKey.startsWith(prefix));
  return (layout?.children ?? []).map(({ contextKey }) =>
    contextKey.slice(prefix.length).replace(/(\/_layout)?\.tsx$/, ''),
  );
}
