import { useMemo } from 'react';
import { StyleSheet, View, useColorScheme, useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const MIN_FRAMED_WINDOW_WIDTH = 760;
const FRAMED_SCREEN = { width: 390, maxHeight: 844, verticalMargin: 24 };
const MAX_COMPACT_HEIGHT = 700;
const NOTCHED_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const COMPACT_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/**
 * Gives its children a phone's safe-area insets. In a wide window it also draws a phone around
 * them, beside `sidePanel`.
 */
export default function PhoneFrame({ sidePanel, children }) {
  const windowSize = useWindowDimensions();
  const isDark = useColorScheme() === 'dark';
  const isFramed = windowSize.width >= MIN_FRAMED_WINDOW_WIDTH;
  const width = isFramed ? FRAMED_SCREEN.width : windowSize.width;
  const height = isFramed
    ? Math.min(FRAMED_SCREEN.maxHeight, windowSize.height - 2 * FRAMED_SCREEN.verticalMargin)
    : windowSize.height;
  const insets = isFramed || height > MAX_COMPACT_HEIGHT ? NOTCHED_INSETS : COMPACT_INSETS;
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);

  return (
    <View style={[styles.page, isDark && styles.darkPage]}>
      <View role="main" style={[styles.screen, { width, height }, isFramed && styles.bezel]}>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
        {isFramed && <View style={styles.cameraCutout} />}
        {isFramed && <View style={styles.homeIndicator} />}
      </View>
      {isFramed && sidePanel}
    </View>
  );
}

const overlay = {
  position: 'absolute',
  alignSelf: 'center',
  borderRadius: 16,
  pointerEvents: 'none',
};

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 56,
    backgroundColor: '#E6E2F8',
  },
  darkPage: { backgroundColor: '#070B12' },
  screen: { overflow: 'hidden' },
  bezel: {
    borderRadius: 46,
    boxShadow: '0 0 0 9px #0B0A14, 0 0 0 11px #4A4763, 0 30px 70px rgba(23, 19, 58, 0.4)',
  },
  cameraCutout: { ...overlay, top: 10, width: 104, height: 28, backgroundColor: '#0B0A14' },
  homeIndicator: { ...overlay, bottom: 8, width: 134, height: 5, backgroundColor: '#8F88B3' },
});
