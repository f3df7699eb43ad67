import { StyleSheet, View } from 'react-native';

import useColors from 'hooks/useColors';

import Row from './Row';

/** A Row that is a switch as a whole, so that it is one large target and one screen reader stop. */
export default function SwitchRow({ isOn, onChange, ...rowProps }) {
  const colors = useColors();
  const trackStyle = isOn
    ? { backgroundColor: colors.button, alignItems: 'flex-end' }
    : { backgroundColor: colors.outline, alignItems: 'flex-start' };

  return (
    <Row
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View style={[styles.track, trackStyle]}>
          <View style={[styles.thumb, { backgroundColor: colors.onButton }]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 14 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
