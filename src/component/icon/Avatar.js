import { StyleSheet, View } from 'react-native';

import AppText from 'component/text/AppText';
import { FONTS } from 'constants/tokens';
import useColors from 'hooks/useColors';

const TONES = ['included', 'billable', 'awaiting', 'goodwill', 'primary'];

/** A client's initials, in a tone that its name always gives. */
export default function Avatar({ name }) {
  const nameHash = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  const tone = TONES[nameHash % TONES.length];
  const words = (name.match(/[\p{L}\p{N}]\S*/gu) ?? [name]).slice(0, 2);
  const initials = words.map(([firstCharacter]) => firstCharacter).join('');

  return (
    <View style={[styles.circle, { backgroundColor: useColors().tones[tone].tint }]} aria-hidden>
      <AppText variant="label" tone={tone} allowFontScaling={false} style={styles.initials}>
        {initials.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 42,
    height: 42,
    borderRadius: 21,
    alignItems: 'center',
    justifyContent: 'center',
  },
  initials: { fontFamily: FONTS.extraBold, fontSize: 14 },
});
