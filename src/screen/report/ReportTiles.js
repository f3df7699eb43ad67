import { useNavigation } from '@react-navigation/native';

import Grid from 'component/layout/Grid';
import { ROUTES } from 'constants/routes';
import { SPACING } from 'constants/tokens';
import { WORK_CLASSES } from 'constants/workClasses';
import { useFormatter } from 'context/FormatterContext';
import { listSummedClasses } from 'domain/totals';
import useLayout from 'hooks/useLayout';

import ReportTile from './ReportTile';

const MAX_COLUMN_COUNT = 3;
const MIN_COLUMN_WIDTH = 112;
// Keeps the longest figure close to its full size.
const COLUMN_WIDTH_PER_CHARACTER = 12.5;

/** A tile for the total time and for each class except unpaid. `filter` gave the `totals`. */
export default function ReportTiles({ totals, filter }) {
  const navigation = useNavigation();
  const { width, textWidth } = useLayout();
  const tiles = listTiles(totals, useFormatter());

  const maxFigureLength = Math.max(...tiles.map((tile) => tile.figure.length));
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, maxFigureLength * COLUMN_WIDTH_PER_CHARACTER);
  const columnCount = Math.min(Math.max(Math.floor(textWidth / columnWidth), 1), MAX_COLUMN_COUNT);
  const tileWidth = (width - 2 * SPACING.lg - (columnCount - 1) * SPACING.sm) / columnCount;

  const openActivities = (workClasses) =>
    navigation.navigate(ROUTES.activityList, { filter: { ...filter, workClasses } });

  return (
    <Grid columnCount={columnCount}>
      {tiles.map(({ workClasses, ...tile }) => (
        <ReportTile
          key={tile.label}
          {...tile}
          width={tileWidth}
          maxFigureLength={maxFigureLength}
          onPress={() => openActivities(workClasses)}
        />
      ))}
    </Grid>
  );
}

function listTiles(totals, { formatEntryCount, formatHours, formatMoney }) {
  const timeTile = {
    label: 'Total time',
    tone: 'primary',
    figure: formatHours(totals.all.durationSec),
    caption: formatEntryCount(totals.all.count),
  };
  const classTiles = WORK_CLASSES.filter(({ key }) => key !== 'unpaid').map(
    ({ key, shortLabel, hasValue }) => {
      const hours = formatHours(totals[key].durationSec);
      return {
        label: shortLabel,
        tone: key,
        figure: hasValue ? formatMoney(totals[key].valueCents) : hours,
        caption: hasValue ? hours : 'No value',
        workClasses: listSummedClasses(key),
      };
    },
  );
  return [timeTile, ...classTiles];
}
