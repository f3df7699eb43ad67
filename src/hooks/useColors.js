import { useTheme } from 'react-native-paper';

/** Returns the current theme's palette, from constants/colors. */
export default function useColors() {
  return useTheme().palette;
}
