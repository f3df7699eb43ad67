import { StyleSheet, Text } from 'react-native';

import { TYPOGRAPHY } from 'constants/tokens';
import useColors from 'hooks/useColors';
import { bindTimeUnits } from 'utils/text';

/** Text in one of the TYPOGRAPHY variants. `color` names a palette color; `tone` overrides it. */
export default function AppText({
  variant = 'body',
  color = 'text',
  tone,
  align,
  isTabular = false,
  style,
  children,
  ...textProps
}) {
  const colors = useColors();
  return (
    <Text
      style={[
        TYPOGRAPHY[variant],
        { color: tone ? colors.tones[tone].text : colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    >
      {typeof children === 'string' ? bindTimeUnits(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
