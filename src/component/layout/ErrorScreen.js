import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Logo from 'component/icon/Logo';
import { SPACING } from 'constants/tokens';
import useAnnouncement from 'hooks/useAnnouncement';

import EmptyState from './EmptyState';
import Gradient from './Gradient';

/** Takes the app's place when it cannot run. It takes the props of EmptyState. */
export default function ErrorScreen({ title, ...emptyStateProps }) {
  const { top, bottom } = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <Gradient style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.logo}>
          <Logo size={56} />
        </View>
        <EmptyState tone="warning" title={title} {...emptyStateProps} />
      </ScrollView>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, padding: SPACING.lg },
  logo: { alignItems: 'center' },
});
