import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Touchable from 'component/button/Touchable';
import Logo from 'component/icon/Logo';
import Gradient from 'component/layout/Gradient';
import AppText from 'component/text/AppText';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, TYPOGRAPHY } from 'constants/tokens';
import { useServices } from 'context/ServicesContext';
import { MAX_PASSCODE_LENGTH } from 'domain/lock';
import useAnnouncement from 'hooks/useAnnouncement';
import useAsyncAction from 'hooks/useAsyncAction';
import useColors from 'hooks/useColors';
import useLayout from 'hooks/useLayout';

import Keypad from './Keypad';
import PasscodeDots from './PasscodeDots';

const REGULAR_SIZES = { logo: 60, key: 76, keyGap: 16, sectionGap: SPACING.lg };
const COMPACT_SIZES = { logo: 40, key: 62, keyGap: 10, sectionGap: SPACING.sm };
const MIN_REGULAR_HEIGHT = 760;
// Reserved even when there is no message, so that the keys do not move under the user's thumb.
const MESSAGE_HEIGHT = 2 * TYPOGRAPHY.caption.lineHeight;

/**
 * A full-screen keypad that collects one passcode.
 * @param {object} props
 * @param {string} [props.announcement] What a screen reader speaks in place of `message`.
 * @param {{ label: string, onPress: () => void }} props.action The text button below the keys.
 * @param {(passcode: string) => boolean | Promise<boolean>} props.onSubmit Returns whether the
 *   passcode was accepted. What it throws is shown in place of `message`.
 */
export default function PasscodeForm({
  title,
  message,
  announcement = message,
  isDisabled = false,
  action,
  onSubmit,
}) {
  const colors = useColors();
  const { haptics } = useServices();
  const { top, bottom } = useSafeAreaInsets();
  const { height, fontScale } = useLayout();
  const sizes = height < MIN_REGULAR_HEIGHT ? COMPACT_SIZES : REGULAR_SIZES;
  const [digits, setDigits] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);

  const [submitDigits, { isRunning, errorMessage }] = useAsyncAction(async (passcode) => {
    try {
      if (await onSubmit(passcode)) return;
      haptics.playFeedback('error');
      setRejectionCount((count) => count + 1);
    } finally {
      setDigits('');
    }
  });
  useAnnouncement(errorMessage ?? announcement);

  function changeDigits(nextDigits) {
    if (isRunning) return;
    setDigits(nextDigits);
    if (nextDigits.length === MAX_PASSCODE_LENGTH) submitDigits(nextDigits);
  }

  return (
    <Gradient style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, { gap: sizes.sectionGap }]}
      >
        <Logo size={sizes.logo} />
        <AppText
          variant="title"
          color="onGradient"
          align="center"
          role="heading"
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
        <PasscodeDots digitCount={digits.length} rejectionCount={rejectionCount} />
        <View style={{ minHeight: MESSAGE_HEIGHT * fontScale }}>
          <AppText
            variant="caption"
            color="onGradientSecondary"
            align="center"
            isTabular={isDisabled}
          >
            {errorMessage ?? message}
          </AppText>
        </View>
        <Keypad
          digits={digits}
          keySize={sizes.key}
          gap={sizes.keyGap}
          isDisabled={isDisabled}
          onChange={changeDigits}
          onSubmit={() => submitDigits(digits)}
        />
        <Touchable
          rippleColor={colors.glassBorder}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <AppText variant="strong" color="onGradient" align="center">
            {action.label}
          </AppText>
        </Touchable>
      </ScrollView>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
  },
});
