import { StyleSheet, View } from 'react-native';

import IconButton from 'component/button/IconButton';
import Touchable from 'component/button/Touchable';
import Icon from 'component/icon/Icon';
import AppText from 'component/text/AppText';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from 'constants/tokens';
import useColors from 'hooks/useColors';

/** Opens one filter's picker. With a `valueText` it shows that, and a button to clear it. */
export default function FilterChip({ label, valueText, onPress, onClear }) {
  const colors = useColors();
  const isActive = valueText !== null;
  const fill = isActive
    ? { backgroundColor: colors.tones.primary.tint, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.divider };

  return (
    <View style={[styles.chip, fill]}>
      <Touchable
        aria-label={isActive ? `${label} filter: ${valueText}` : `${label} filter`}
        onPress={onPress}
        style={[styles.button, isActive && styles.activeButton]}
      >
        <AppText
          variant="label"
          color={isActive ? 'primary' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {valueText ?? label}
        </AppText>
        {!isActive && <Icon name="chevron-down" size={14} color={colors.text} />}
      </Touchable>
      {isActive && (
        <IconButton icon="close" label={`Clear ${label.toLowerCase()} filter`} onPress={onClear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.chip,
    overflow: 'hidden',
  },
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.md,
  },
  activeButton: { paddingRight: 0 },
  label: { maxWidth: 220 },
});
