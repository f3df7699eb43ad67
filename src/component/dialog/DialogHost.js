import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from 'constants/tokens';
import useColors from 'hooks/useColors';

import { DialogStackContext } from './DialogStackContext';

/**
 * Draws the dialogs of its children above them, and meanwhile hides the children from screen
 * readers. It also keeps both above the keyboard: a KeyboardAvoidingView of their own would miss a
 * keyboard that was open before they mounted.
 */
export default function DialogHost({ children }) {
  const { bottom } = useSafeAreaInsets();
  const [dialogIds, setDialogIds] = useState([]);

  return (
    <DialogStackContext value={{ dialogIds, setDialogIds }}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home indicator, for which the content already leaves room.
        keyboardVerticalOffset={Math.min(0, SPACING.md - bottom)}
        style={[styles.fill, { backgroundColor: useColors().card }]}
      >
        <View style={styles.fill}>
          <Portal.Host>
            <View style={styles.fill} collapsable={false} aria-hidden={dialogIds.length > 0}>
              {children}
            </View>
          </Portal.Host>
        </View>
      </KeyboardAvoidingView>
    </DialogStackContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
