import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from 'constants/tokens';
import useColors from 'hooks/useColors';

import Footer from './Footer';

/** A screen's background, with its `footer` pinned above the keyboard and the home indicator. */
export default function ScreenFrame({ footer, children }) {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, for which the content already leaves room.
      keyboardVerticalOffset={Math.min(0, SPACING.md - bottom)}
      style={[styles.frame, { backgroundColor: colors.background }]}
    >
      {children}
      {footer && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
