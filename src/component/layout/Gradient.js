import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import useColors from 'hooks/useColors';

/** The brand gradient with its two soft circles. */
export default function Gradient({ style, children }) {
  const { gradient, glows } = useColors();
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.clipped, style]}
    >
      <View style={[StyleSheet.absoluteFill, styles.clipped]}>
        <View style={[styles.topRight, { backgroundColor: glows[0] }]} />
        <View style={[styles.bottomLeft, { backgroundColor: glows[1] }]} />
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  topRight: {
    position: 'absolute',
    top: -124,
    right: -50,
    width: 220,
    height: 220,
    borderRadius: 110,
  },
  bottomLeft: {
    position: 'absolute',
    bottom: 0,
    left: -70,
    width: 180,
    height: 90,
    borderTopLeftRadius: 90,
    borderTopRightRadius: 90,
  },
});
