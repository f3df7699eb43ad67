import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/**
 * Returns the screen's `width` and `height` in points, the system `fontScale`, and `textWidth`: the
 * width of a screen that would fit as much text at the default text size.
 */
export default function useLayout() {
  const { width, height } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  return { width, height, fontScale, textWidth: width / fontScale };
}
