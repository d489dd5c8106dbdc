import { useWindowDimensions } from 'react-native';

/** The window's width in points, divided by the font scale, below which rows no longer fit. */
const MIN_SCALED_WIDTH = 260;

/** True when the user's text size calls for stacked rows without decoration. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
