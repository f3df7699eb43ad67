import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from 'constants/tokens';

import Gradient from './Gradient';

/** The gradient block at the top of a screen. It extends under the status bar. */
export default function Header({ children }) {
  const { top } = useSafeAreaInsets();
  return <Gradient style={[styles.header, { paddingTop: top + SPACING.sm }]}>{children}</Gradient>;
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
});
