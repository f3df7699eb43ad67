import { StyleSheet, View } from 'react-native';

import Touchable from 'component/button/Touchable';
import Icon from 'component/icon/Icon';
import AppText from 'component/text/AppText';
import { SPACING } from 'constants/tokens';
import useColors from 'hooks/useColors';
import useLayout from 'hooks/useLayout';

const MIN_TITLE_WIDTH = 92;

/**
 * A list row. `value` (text) or `trailing` (an element) sits beside the title and drops below it
 * rather than being cut off. `accessory` ends the row; a pressable row without `trailing` defaults
 * to a chevron. `excerpt` is a third line, cut to fit.
 */
export default function Row({
  leading,
  title,
  titleTone,
  subtitle,
  excerpt,
  maxLines,
  maxTitleLines = maxLines,
  value,
  trailing,
  accessory,
  onPress,
  style,
  ...containerProps
}) {
  const colors = useColors();
  const { fontScale } = useLayout();
  const Container = onPress ? Touchable : View;
  const hasChevron = onPress && !trailing && accessory === undefined;

  return (
    <Container
      style={[styles.row, style]}
      {...(onPress && { onPress: () => onPress() })}
      {...containerProps}
    >
      {leading}
      <View style={styles.content}>
        <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <AppText variant="strong" tone={titleTone} numberOfLines={maxTitleLines}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="secondary" numberOfLines={maxLines}>
              {subtitle}
            </AppText>
          )}
          {Boolean(excerpt) && (
            <AppText variant="caption" color="secondary" numberOfLines={1}>
              {excerpt}
            </AppText>
          )}
        </View>
        {Boolean(value) && (
          <AppText color="secondary" style={styles.value}>
            {value}
          </AppText>
        )}
        {trailing}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={18} color={colors.secondary} /> : accessory}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  // With flexShrink, Yoga would ignore flexBasis here and never wrap the row.
  titles: { flexGrow: 1, maxWidth: '100%' },
  value: { flexShrink: 1 },
});
