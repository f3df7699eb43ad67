import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from 'constants/tokens';

import Gradient from './Gradient';
import Header from './Header';
import ScreenContent from './ScreenContent';
import ScreenFrame from './ScreenFrame';

/** A screen whose tall header scrolls away with the content. */
export default function HeroScreen({ headerContent, footer, children }) {
  const { top } = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <ScreenFrame footer={footer}>
      <ScrollView
        bounces={false}
        scrollEventThrottle={16}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > SPACING.sm)}
      >
        <Header>{headerContent}</Header>
        <ScreenContent hasFooter={Boolean(footer)}>{children}</ScreenContent>
      </ScrollView>
      {isScrolled && <Gradient style={[styles.statusBarBackground, { height: top }]} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  statusBarBackground: { position: 'absolute', top: 0, left: 0, right: 0 },
});
