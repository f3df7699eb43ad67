import { StyleSheet } from 'react-native';

import Touchable from 'component/button/Touchable';
import AppText from 'component/text/AppText';

/** A labeled value in a FieldGroup that opens a picker. */
export default function PickerField({ label, text, onPress }) {
  return (
    <Touchable aria-label={`${label}: ${text}`} onPress={onPress} style={styles.field}>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <AppText variant="strong">{text}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    minWidth: '28%',
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
});
