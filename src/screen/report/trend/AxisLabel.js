import { StyleSheet } from 'react-native';

import AppText from 'component/text/AppText';

import { AXIS_LINE_HEIGHT, MAX_AXIS_FONT_SCALE } from './plotLayout';

/** The text of one tick. */
export default function AxisLabel({ align, children }) {
  return (
    <AppText
      color="secondary"
      align={align}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
      style={styles.label}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: AXIS_LINE_HEIGHT },
});
