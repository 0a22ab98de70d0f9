import { useWindowDimensions } from 'react-native';

// A 360 pt screen reaches it above 115% text size, and a 390 pt screen at 125%.
const MIN_SCALED_WIDTH = 312;

/** Whether the phone's text size leaves too little width for texts side by side. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= MIN_SCALED_WIDTH;
}
