import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import AppText from 'component/text/AppText';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, TYPOGRAPHY } from 'constants/tokens';
import { useFeedback } from 'context/FeedbackContext';
import useAnnouncement from 'hooks/useAnnouncement';

const MESSAGE_DURATION_MS = 6000;
const ACTION_DURATION_MS = 10_000;

/** One snackbar message, above the screen's footer if it has one. */
export default function MessageSnackbar({ text, action, footerHeight }) {
  const { dismissMessage } = useFeedback();
  useAnnouncement(text);

  return (
    <Snackbar
      visible
      duration={action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
      action={action && { ...action, labelStyle: TYPOGRAPHY.strong, contentStyle: styles.action }}
      accessibilityLiveRegion="none"
      onDismiss={dismissMessage}
      wrapperStyle={footerHeight > 0 && { paddingBottom: footerHeight }}
      style={styles.snackbar}
    >
      <AppText color="card" role="alert">
        {text}
      </AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.button },
  action: { minHeight: TOUCH_TARGET_SIZE },
});
