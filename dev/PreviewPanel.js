import { Pressable, StyleSheet, Text, View } from 'react-native';

import { resetPreview, restartWithSampleData } from './previewData';

const ACTIONS = [
  { label: 'Load sample data', onPress: restartWithSampleData },
  { label: 'Reset', onPress: resetPreview },
];

/** The developer controls beside the phone frame. */
export default function PreviewPanel() {
  return (
    <View role="complementary" aria-label="Preview controls" style={styles.panel}>
      <Text style={styles.title}>Offscope preview</Text>
      <Text style={styles.body}>
        The phone app, running in a browser. Data stays in this browser, and shared files are
        downloaded.
      </Text>
      {ACTIONS.map(({ label, onPress }) => (
        <Pressable
          key={label}
          role="button"
          onPress={onPress}
          style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
        >
          <Text style={styles.buttonLabel}>{label}</Text>
        </Pressable>
      ))}
      <Text style={styles.body}>Both erase what is in the preview now.</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: 264, gap: 12, padding: 24, borderRadius: 20, backgroundColor: '#1D1A4A' },
  title: { fontSize: 20, fontWeight: '700', color: '#FFFFFF' },
  body: { fontSize: 14, lineHeight: 20, color: '#CFC8F2' },
  button: {
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: '#ECE7FF',
  },
  pressedButton: { opacity: 0.8 },
  buttonLabel: { fontSize: 15, fontWeight: '600', color: '#4B2BE0' },
});
