import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.5;

/** True if the system's text size leaves no room for text and a button side by side. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
