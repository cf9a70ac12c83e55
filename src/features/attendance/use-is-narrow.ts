import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 380;

/** True where the full labels of the sheet's controls would wrap, allowing for the system font size. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_WIDTH;
}
