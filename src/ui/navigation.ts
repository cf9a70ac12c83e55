import { type Href, router } from 'expo-router';

/** Goes back, or to the Dashboard when there is no previous screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/**
 * For an `href` that can have the route of the current screen, whose parameters `router.navigate` would replace.
 * Like `router.navigate`, it opens one screen for a double tap.
 */
export function pushScreen(href: Href): void {
  router.push(href, { dangerouslySingular: (_name, params) => JSON.stringify(params) });
}
