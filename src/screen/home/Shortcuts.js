import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import Touchable from 'component/button/Touchable';
import Card from 'component/card/Card';
import IconTile from 'component/icon/IconTile';
import Grid from 'component/layout/Grid';
import AppText from 'component/text/AppText';
import { ROUTES } from 'constants/routes';
import { RADIUS } from 'constants/tokens';
import useLayout from 'hooks/useLayout';

const SHORTCUTS = [
  { label: 'Clients', icon: 'people', tone: 'primary', route: ROUTES.clients },
  { label: 'Reports', icon: 'stats-chart', tone: 'info', route: ROUTES.reports },
  { label: 'Audit', icon: 'calendar', tone: 'success', route: ROUTES.audit },
  { label: 'Settings', icon: 'settings', tone: 'neutral', route: ROUTES.settings },
];

/** Links to the other parts of the app. */
export default function Shortcuts() {
  const navigation = useNavigation();
  const { textWidth } = useLayout();
  return (
    <Card style={styles.card}>
      <Grid columnCount={textWidth >= 270 ? 4 : 2}>
        {SHORTCUTS.map(({ label, icon, tone, route }) => (
          <Touchable key={route} onPress={() => navigation.navigate(route)} style={styles.shortcut}>
            <IconTile icon={icon} tone={tone} />
            <AppText variant="chip">{label}</AppText>
          </Touchable>
        ))}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6 },
  shortcut: { alignItems: 'center', gap: 6, paddingVertical: 6, borderRadius: RADIUS.tile },
});
