import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import DialogHost from 'component/dialog/DialogHost';
import FeedbackHost from 'component/feedback/FeedbackHost';
import Logo from 'component/icon/Logo';
import Gradient from 'component/layout/Gradient';
import { FeedbackProvider } from 'context/FeedbackContext';
import { useLock } from 'context/LockContext';

import LockScreen from './LockScreen';

/** The lock screen with its own dialogs, or only the logo while the app is in the background. */
export default function LockOverlay() {
  const { isLocked } = useLock();

  // Runs again on locking, because the system can bring the keyboard back with the app.
  useEffect(() => {
    Keyboard.dismiss();
  }, [isLocked]);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  return (
    <View role="dialog" aria-modal aria-label="Offscope is locked" style={StyleSheet.absoluteFill}>
      {isLocked ? (
        <FeedbackProvider>
          <DialogHost>
            <LockScreen />
            <FeedbackHost />
          </DialogHost>
        </FeedbackProvider>
      ) : (
        <Gradient style={styles.cover}>
          <Logo size={96} />
        </Gradient>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
