import { StyleSheet } from 'react-native';

import Icon from 'component/icon/Icon';
import AppText from 'component/text/AppText';
import { TOUCH_TARGET_SIZE } from 'constants/tokens';
import useColors from 'hooks/useColors';

import Touchable from './Touchable';

/** A translucent button for the gradient header. */
export default function HeaderButton({ icon, label, isLabelHidden = false, onPress }) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      rippleColor={colors.glassBorder}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isLabelHidden && styles.labeled,
        { backgroundColor: colors.glass, borderColor: colors.glassBorder },
      ]}
    >
      <Icon name={icon} size={isLabelHidden ? 22 : 17} color={colors.onGradient} />
      {!isLabelHidden && (
        <AppText variant="label" color="onGradient">
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderWidth: 1,
  },
  labeled: { gap: 6, paddingHorizontal: 14 },
});
