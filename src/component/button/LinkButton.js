import { StyleSheet } from 'react-native';

import Icon from 'component/icon/Icon';
import AppText from 'component/text/AppText';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from 'constants/tokens';
import useColors from 'hooks/useColors';

import Touchable from './Touchable';

/** A small text action, such as "View all". Its text lines up with the content around it. */
export default function LinkButton({ label, icon, onPress, ...accessibilityProps }) {
  const colors = useColors();
  return (
    <Touchable onPress={() => onPress()} style={styles.link} {...accessibilityProps}>
      {icon && <Icon name={icon} size={16} color={colors.primary} />}
      <AppText variant="label" color="primary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    marginHorizontal: -SPACING.sm,
    borderRadius: RADIUS.chip,
  },
  label: { flexShrink: 1 },
});
