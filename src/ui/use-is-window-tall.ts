import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 760;

/** False where a screen with a keypad needs its compact layout. */
export function useIsWindowTall(): boolean {
  return useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
}
