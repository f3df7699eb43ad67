import { StyleSheet } from 'react-native';

import Icon from 'component/icon/Icon';
import { TOUCH_TARGET_SIZE } from 'constants/tokens';
import useColors from 'hooks/useColors';

import Touchable from './Touchable';

/** An icon-only button. `label` is for screen readers and `color` names a palette color. */
export default function IconButton({ icon, label, color = 'primary', isDisabled, onPress }) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={useColors()[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
