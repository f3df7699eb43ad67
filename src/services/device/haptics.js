import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

const FEEDBACK_PLAYERS = Platform.select({
  // The other expo-haptics functions need the VIBRATE permission on Android.
  android: {
    impact: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
    success: () => performAndroidHapticsAsync(AndroidHaptics.Confirm),
    error: () => performAndroidHapticsAsync(AndroidHaptics.Reject),
  },
  ios: {
    impact: () => impactAsync(ImpactFeedbackStyle.Medium),
    success: () => notificationAsync(NotificationFeedbackType.Success),
    error: () => notificationAsync(NotificationFeedbackType.Error),
  },
});

/** Haptic feedback. A phone that lacks an effect skips it. */
export const haptics = {
  /** @param {'impact'|'success'|'error'} type */
  playFeedback(type) {
    FEEDBACK_PLAYERS[type]().catch(() => {});
  },
};
