import { StyleSheet, View } from 'react-native';

import Card from 'component/card/Card';
import Icon from 'component/icon/Icon';
import AppText from 'component/text/AppText';
import { SPACING } from 'constants/tokens';
import useColors from 'hooks/useColors';

/** A card for an empty, finished or failed state. `children` are the ways forward. */
export default function EmptyState({ icon, tone = 'primary', title, message, children }) {
  const { text, tint } = useColors().tones[tone];
  return (
    <Card>
      <View style={styles.summary}>
        <View style={[styles.circle, { backgroundColor: tint }]}>
          <Icon name={icon} size={36} color={text} />
        </View>
        <AppText variant="section" align="center" role="heading" style={styles.text}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondary" align="center" style={styles.text}>
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6, padding: SPACING.sm },
  circle: {
    width: 76,
    height: 76,
    marginBottom: SPACING.xs,
    borderRadius: 38,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { paddingHorizontal: SPACING.sm },
});
