import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import Icon from 'component/icon/Icon';
import AppText from 'component/text/AppText';
import { BUTTON_HEIGHT, RADIUS, SPACING, TOUCH_TARGET_SIZE } from 'constants/tokens';
import useColors from 'hooks/useColors';

import Touchable from './Touchable';

/**
 * `variant` is primary, tonal, danger, text or dangerText. The label wraps at large text sizes,
 * where Paper's own Button would truncate it.
 */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isSmall = false,
  isBusy = false,
  isDisabled = false,
  onPress,
  ...accessibilityProps
}) {
  const { background, text } = getButtonColors(useColors(), isDisabled ? 'disabled' : variant);
  return (
    <Touchable
      disabled={isDisabled || isBusy}
      aria-label={label}
      aria-busy={isBusy}
      onPress={() => onPress()}
      style={[styles.button, isSmall && styles.small, { backgroundColor: background }]}
      {...accessibilityProps}
      rippleColor={`${text}33`}
    >
      {isBusy && <ActivityIndicator size={18} color={text} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={18} color={text} />}
      <AppText variant="button" align="center" style={[styles.label, { color: text }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

function getButtonColors(colors, variant) {
  return {
    primary: { background: colors.button, text: colors.onButton },
    tonal: { background: colors.tones.primary.tint, text: colors.primary },
    danger: { background: colors.dangerButton, text: colors.onButton },
    text: { background: 'transparent', text: colors.primary },
    dangerText: { background: 'transparent', text: colors.danger },
    disabled: { background: colors.divider, text: colors.secondary },
  }[variant];
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  small: { minHeight: TOUCH_TARGET_SIZE, borderRadius: 16 },
  label: { flexShrink: 1 },
});
