import { StyleSheet, View } from 'react-native';

import AppText from 'component/text/AppText';
import { SPACING } from 'constants/tokens';
import useColors from 'hooks/useColors';

/** A short, tinted label. */
export default function Badge({ label, tone, isOutlined = false }) {
  const { text, tint } = useColors().tones[tone];
  const fill = isOutlined ? { borderColor: text } : { borderColor: tint, backgroundColor: tint };
  return (
    <View style={[styles.badge, fill]}>
      <AppText variant="chip" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 1, borderRadius: 10, borderWidth: 1 },
});
