import { StyleSheet, View } from 'react-native';

import { useLock } from 'context/LockContext';
import { LockCoverContext } from 'context/LockCoverContext';

import LockOverlay from './LockOverlay';

/** Draws the lock above its children. They stay mounted, so a half-filled form outlasts the lock. */
export default function LockGate({ children }) {
  const { isCovered } = useLock();
  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.fill, isCovered && styles.covered]}
      >
        <LockCoverContext value={isCovered}>{children}</LockCoverContext>
      </View>
      {isCovered && <LockOverlay />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
