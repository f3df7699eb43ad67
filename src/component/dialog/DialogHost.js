import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { DialogStackContext } from './DialogStackContext';

/** Draws the dialogs of its children above them, and meanwhile hides them from screen readers. */
export default function DialogHost({ children }) {
  const [dialogIds, setDialogIds] = useState([]);
  return (
    <DialogStackContext value={{ dialogIds, setDialogIds }}>
      <Portal.Host>
        <View style={styles.content} collapsable={false} aria-hidden={dialogIds.length > 0}>
          {children}
        </View>
      </Portal.Host>
    </DialogStackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
