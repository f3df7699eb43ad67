import { TouchableRipple } from 'react-native-paper';

import useColors from 'hooks/useColors';

/** A pressable area with the theme's press feedback, clipped to its corners. */
export default function Touchable({ role = 'button', children, ...pressableProps }) {
  return (
    <TouchableRipple borderless role={role} rippleColor={useColors().pressed} {...pressableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
