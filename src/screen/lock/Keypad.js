import { StyleSheet, View } from 'react-native';

import { MIN_PASSCODE_LENGTH } from 'domain/lock';

import KeypadKey from './KeypadKey';

const DIGIT_ROWS = ['123', '456', '789'];

/** The ten digits, a delete key and, because a passcode's length is not stored, a confirm key. */
export default function Keypad({ digits, keySize, gap, isDisabled, onChange, onSubmit }) {
  const renderDigitKey = (digit) => (
    <KeypadKey
      key={digit}
      label={digit}
      size={keySize}
      isDisabled={isDisabled}
      onPress={() => onChange(digits + digit)}
    />
  );
  const isLongEnough = digits.length >= MIN_PASSCODE_LENGTH;

  return (
    <View style={{ gap }}>
      {DIGIT_ROWS.map((rowDigits) => (
        <View key={rowDigits} style={styles.row}>
          {[...rowDigits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <KeypadKey
          label="Delete last digit"
          icon="backspace-outline"
          variant="plain"
          size={keySize}
          isDisabled={digits === ''}
          onPress={() => onChange(digits.slice(0, -1))}
        />
        {renderDigitKey('0')}
        <KeypadKey
          label="Confirm"
          icon="checkmark"
          variant={isLongEnough ? 'filled' : 'plain'}
          size={keySize}
          isDisabled={!isLongEnough}
          onPress={onSubmit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 26 },
});
