import { StyleSheet } from 'react-native';

import Touchable from 'component/button/Touchable';
import Card from 'component/card/Card';
import AppText from 'component/text/AppText';
import FittedText from 'component/text/FittedText';
import { RADIUS, SPACING } from 'constants/tokens';

/**
 * One figure of a report, in a grid cell that is `width` points wide. It shrinks as much as a figure
 * of `maxFigureLength` characters would, so that all tiles match.
 */
export default function ReportTile({
  label,
  tone,
  figure,
  caption,
  width,
  maxFigureLength,
  onPress,
}) {
  const figureWidth = ((width - 2 * SPACING.md) * figure.length) / maxFigureLength;

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${label}: ${figure}, ${caption}`}
        onPress={onPress}
        style={styles.tile}
      >
        <AppText variant="label" tone={tone}>
          {label}
        </AppText>
        <FittedText variant="section" maxWidth={figureWidth}>
          {figure}
        </FittedText>
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, borderRadius: RADIUS.button },
  tile: { flexGrow: 1, gap: 1, padding: SPACING.md, borderRadius: RADIUS.button },
});
