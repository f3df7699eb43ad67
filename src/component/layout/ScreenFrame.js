import { StyleSheet, View } from 'react-native';

import useColors from 'hooks/useColors';

import Footer from './Footer';

/** A screen's background, with its `footer` pinned to the bottom. */
export default function ScreenFrame({ footer, children }) {
  return (
    <View style={[styles.frame, { backgroundColor: useColors().background }]}>
      {children}
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
