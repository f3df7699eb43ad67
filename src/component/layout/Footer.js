import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from 'constants/tokens';
import { useFeedback } from 'context/FeedbackContext';
import useColors from 'hooks/useColors';

/** The pinned bar that holds a screen's main action. The snackbar stays above it. */
export default function Footer({ children }) {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { adjustFooterHeight } = useFeedback();
  const [height, setHeight] = useState(0);

  // Adding and subtracting gives the right result whichever of two screens' effects runs first.
  useFocusEffect(
    useCallback(() => {
      adjustFooterHeight(height);
      return () => adjustFooterHeight(-height);
    }, [height, adjustFooterHeight]),
  );

  return (
    <View
      onLayout={(event) => setHeight(Math.round(event.nativeEvent.layout.height))}
      style={[
        styles.footer,
        {
          paddingBottom: Math.max(bottom, SPACING.md),
          backgroundColor: colors.card,
          borderTopColor: colors.divider,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
