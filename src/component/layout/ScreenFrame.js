import { useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from 'constants/routes';
import useColors from 'hooks/useColors';
import useDoubleTapWindow from 'hooks/useDoubleTapWindow';

import Footer from './Footer';

/** A screen's background, with its `footer` pinned to the bottom. */
export default function ScreenFrame({ footer, children }) {
  const backgroundColor = useColors().background;
  const isHome = useRoute().name === ROUTES.home;
  // The second tap of the double tap that opened this screen would land on one of its controls.
  const isBlockingTouches = useDoubleTapWindow() && !isHome;

  return (
    <View style={[styles.frame, { backgroundColor }, isBlockingTouches && styles.blocked]}>
      {children}
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  blocked: { pointerEvents: 'none' },
});
