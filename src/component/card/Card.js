import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from 'constants/tokens';
import useColors from 'hooks/useColors';

/** A rounded, padded surface that spaces its children. */
export default function Card({ style, ...viewProps }) {
  const { card, cardShadow } = useColors();
  return (
    <View
      style={[styles.card, { backgroundColor: card, boxShadow: cardShadow }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
});
