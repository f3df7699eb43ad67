import { StyleSheet, View } from 'react-native';

import LinkButton from 'component/button/LinkButton';
import AppText from 'component/text/AppText';
import { SPACING, TOUCH_TARGET_SIZE } from 'constants/tokens';

/**
 * A titled group, with an optional `action` of LinkButton props. `isMinor` gives the small title
 * that forms and settings use.
 */
export default function Section({ title, action, isMinor = false, children }) {
  return (
    <View style={isMinor ? styles.minorSection : styles.section}>
      <View style={[styles.heading, isMinor && styles.minorHeading]}>
        <AppText
          variant={isMinor ? 'label' : 'section'}
          color={isMinor ? 'secondary' : 'text'}
          role="heading"
          style={styles.title}
        >
          {title}
        </AppText>
        {action && <LinkButton {...action} />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

// The heading is as tall as its action's touch target. Negative margins take back the extra height.
const styles = StyleSheet.create({
  section: { marginTop: -SPACING.sm },
  minorSection: { marginTop: -SPACING.md },
  heading: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingHorizontal: 2,
  },
  minorHeading: { marginBottom: -6 },
  title: { flexShrink: 1, paddingVertical: SPACING.sm },
  content: { gap: SPACING.sm },
});
