import { StyleSheet, View } from 'react-native';

import Card from 'component/card/Card';
import IconTile from 'component/icon/IconTile';
import AppText from 'component/text/AppText';
import { SPACING } from 'constants/tokens';

/** A card that explains one action. `children` are its buttons and their feedback. */
export default function ActionCard({ icon, tone, title, subtitle, message, children }) {
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.titles}>
          <AppText variant="section" role="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        </View>
      </View>
      <AppText color="secondary">{message}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
