import { StyleSheet, View } from 'react-native';

import useColors from 'hooks/useColors';

import Icon from './Icon';

/** An icon on a rounded, tinted square. */
export default function IconTile({ icon, tone = 'primary', size = 42 }) {
  const { text, tint } = useColors().tones[tone];
  const shape = { width: size, height: size, borderRadius: size / 3, backgroundColor: tint };
  return (
    <View style={[styles.tile, shape]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
