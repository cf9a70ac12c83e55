/** The app has no deep links: a link at launch opens the Dashboard, and a later one changes nothing. */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? '/' : null;
}
