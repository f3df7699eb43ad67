import { use, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { FormScrollContext } from 'component/layout/FormScrollContext';
import AppText from 'component/text/AppText';
import { RADIUS } from 'constants/tokens';
import useColors from 'hooks/useColors';

import FieldError from './FieldError';

/**
 * A labeled text input with its `hint` or `error` below. It reads `value` once and then holds the
 * text itself, because text that arrives through a dialog's portal lags and makes the input
 * flicker. To replace the text, give the field a new `key`.
 */
export default function TextField({
  label,
  isLabelHidden = false,
  value = '',
  hint,
  error,
  onChange,
  multiline = false,
  ...inputProps
}) {
  const colors = useColors();
  const scrollController = use(FormScrollContext);
  const fieldRef = useRef(null);
  const inputRef = useRef(null);
  const [text, setText] = useState(value);

  function changeText(nextText) {
    setText(nextText);
    onChange(nextText);
    if (multiline) scrollController?.revealView(fieldRef.current);
  }

  function trackFocus() {
    scrollController?.setFocusedView(fieldRef.current);
    // iOS ignores selectTextOnFocus when the focus comes from autoFocus.
    if (Platform.OS === 'ios' && inputProps.selectTextOnFocus) {
      inputRef.current.setSelection(0, text.length);
    }
  }

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" color="secondary" aria-hidden style={styles.caption}>
          {label}
        </AppText>
      )}
      <TextInput
        ref={inputRef}
        mode="outlined"
        aria-label={label}
        value={text}
        error={Boolean(error)}
        multiline={multiline}
        onChangeText={changeText}
        onFocus={trackFocus}
        onBlur={() => scrollController?.setFocusedView(null)}
        style={[styles.input, { backgroundColor: colors.card }]}
        contentStyle={multiline ? styles.multilineContent : styles.content}
        outlineStyle={styles.outline}
        {...inputProps}
      />
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <AppText variant="caption" color="secondary" style={styles.caption}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  caption: { paddingHorizontal: 2 },
  input: { fontSize: 16 },
  content: { height: 'auto', minHeight: 50 },
  multilineContent: { minHeight: 84, maxHeight: 160, paddingTop: 14, paddingBottom: 14 },
  outline: { borderRadius: RADIUS.tile },
});
