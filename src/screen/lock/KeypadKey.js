import { StyleSheet } from 'react-native';

import Touchable from 'component/button/Touchable';
import Icon from 'component/icon/Icon';
import AppText from 'component/text/AppText';
import useColors from 'hooks/useColors';

/** A round key on the gradient that shows its `icon`, or else its `label`. */
export default function KeypadKey({ label, icon, variant = 'glass', size, isDisabled, onPress }) {
  const colors = useColors();
  const { color, ...surface } = getKeyColors(colors, variant);
  const shape = { width: size, height: size, borderRadius: size / 2 };

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      rippleColor={variant === 'filled' ? colors.pressed : colors.glassBorder}
      onPress={() => onPress()}
      style={[styles.key, shape, surface, isDisabled && styles.disabled]}
    >
      {icon ? (
        <Icon name={icon} size={28} color={color} />
      ) : (
        <AppText variant="strong" maxFontSizeMultiplier={1.3} style={[styles.digit, { color }]}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

function getKeyColors({ onGradient, glass, glassBorder, button }, variant) {
  return {
    glass: { color: onGradient, backgroundColor: glass, borderColor: glassBorder },
    filled: { color: button, backgroundColor: onGradient, borderColor: onGradient },
    plain: { color: onGradient, backgroundColor: 'transparent', borderColor: 'transparent' },
  }[variant];
}

const styles = StyleSheet.create({
  key: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
  digit: { fontSize: 28, lineHeight: 34 },
  disabled: { opacity: 0.4 },
});
