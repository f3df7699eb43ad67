import { StyleSheet } from 'react-native';

import Touchable from 'component/button/Touchable';
import Icon from 'component/icon/Icon';
import AppText from 'component/text/AppText';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from 'constants/tokens';
import useColors from 'hooks/useColors';

/** One choice in a Grid. Its icon is above the label, or with `isInline` before it in `tone`. */
export default function OptionTile({
  label,
  icon,
  tone = 'primary',
  role = 'radio',
  isInline = false,
  isSelected,
  onPress,
}) {
  const colors = useColors();
  const { text, tint } = colors.tones[tone];
  const fill = isSelected
    ? { backgroundColor: tint, borderColor: text }
    : { backgroundColor: colors.card, borderColor: colors.divider };

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isInline && styles.inline, fill]}
    >
      {icon && <Icon name={icon} size={18} color={isSelected || isInline ? text : colors.text} />}
      <AppText
        variant="label"
        tone={isSelected ? tone : undefined}
        align={isInline ? 'left' : 'center'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
  },
  inline: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: 6,
    paddingLeft: 10,
    paddingRight: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
