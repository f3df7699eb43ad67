import { StyleSheet, View } from 'react-native';

import Icon from 'component/icon/Icon';
import AppText from 'component/text/AppText';
import { RADIUS, SPACING } from 'constants/tokens';
import useAnnouncement from 'hooks/useAnnouncement';
import useColors from 'hooks/useColors';

const ICON_BY_TONE = {
  danger: 'alert-circle',
  warning: 'warning',
  success: 'checkmark-circle',
  info: 'information-circle',
  neutral: 'information-circle',
};

/**
 * A tinted message; nothing without a `message`. Screen readers announce every tone except neutral,
 * which is for standing explanations.
 */
export default function Notice({ tone = 'danger', message }) {
  const { text, tint } = useColors().tones[tone];
  const isAnnounced = tone !== 'neutral';
  useAnnouncement(isAnnounced && message);
  if (!message) return null;

  return (
    <View style={[styles.notice, { backgroundColor: tint }]}>
      <Icon name={ICON_BY_TONE[tone]} size={18} color={text} />
      <AppText
        variant="caption"
        tone={tone}
        role={isAnnounced ? 'alert' : undefined}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.tile },
  message: { flex: 1 },
});
