import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from 'constants/tokens';

/** Applies the screen margins and the spacing between cards. */
export default function ScreenContent({ hasFooter, children }) {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = SPACING.lg + (hasFooter ? 0 : bottom);
  return <View style={[styles.content, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
