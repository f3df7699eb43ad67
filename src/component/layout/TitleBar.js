import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import HeaderButton from 'component/button/HeaderButton';
import AppText from 'component/text/AppText';
import { SPACING } from 'constants/tokens';
import useLayout from 'hooks/useLayout';

// The bar does not scroll, so like the platforms' own it grows less than body text does.
const MAX_FONT_SCALE = 1.3;
const MIN_TEXT_WIDTH_FOR_ACTION_LABEL = 300;
const TITLE_CHARACTER_WIDTH = 12;
const MARGINS_AND_BACK_WIDTH = 88;
const ACTION_WIDTH = 92;

/** A back button, the title, and an optional `action` of `{ icon, label, onPress }`. */
export default function TitleBar({ title, subtitle, action }) {
  const navigation = useNavigation();
  const { width, textWidth } = useLayout();
  const titleWidth = width - MARGINS_AND_BACK_WIDTH - (action ? ACTION_WIDTH : 0);
  const isTitleLong = title.length * TITLE_CHARACTER_WIDTH > titleWidth;

  return (
    <View style={styles.bar}>
      <HeaderButton icon="arrow-back" label="Back" isLabelHidden onPress={navigation.goBack} />
      <View style={styles.titles}>
        <AppText
          variant={isTitleLong ? 'section' : 'title'}
          color="onGradient"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="caption"
            color="onGradientSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {action && (
        <HeaderButton {...action} isLabelHidden={textWidth < MIN_TEXT_WIDTH_FOR_ACTION_LABEL} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
