import { StyleSheet, View } from 'react-native';

import { RADIUS } from 'constants/tokens';
import useColors from 'hooks/useColors';

/** One outlined box around PickerFields that belong together. */
export default function FieldGroup({ children }) {
  const { card, divider } = useColors();
  return (
    <View style={[styles.group, { backgroundColor: card, borderColor: divider }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
});
