import { StyleSheet, View } from 'react-native';

import ClassChip from 'component/card/ClassChip';
import IconTile from 'component/icon/IconTile';
import AppText from 'component/text/AppText';
import { CATEGORY_BY_VALUE } from 'constants/categories';
import { WORK_CLASS_BY_VALUE } from 'constants/workClasses';
import { useFormatter } from 'context/FormatterContext';
import { calculateValueCents, describeDuration } from 'domain/valuation';
import useData from 'hooks/useData';
import { joinDetails } from 'utils/text';

import Row from './Row';

/** One finished activity with its value and class. The caller chooses the `title`. */
export default function ActivityRow({ activity, title, shouldShowDate = true, ...rowProps }) {
  const { settings } = useData();
  const { formatMoney, formatRelativeDate } = useFormatter();
  const category = CATEGORY_BY_VALUE.get(activity.category);
  const { shortLabel, hasValue } = WORK_CLASS_BY_VALUE.get(activity.workClass);
  const subtitle = joinDetails(
    shouldShowDate && formatRelativeDate(activity.localDate),
    category.label,
    describeDuration(activity.durationSec, hasValue ? settings.roundingMinutes : 0),
  );
  const value = hasValue && formatMoney(calculateValueCents(activity, settings.roundingMinutes));

  return (
    <Row
      accessible
      aria-label={joinDetails(title, subtitle, value, shortLabel)}
      leading={<IconTile icon={category.icon} />}
      title={title}
      subtitle={subtitle}
      maxTitleLines={2}
      trailing={
        <View style={styles.trailing}>
          {value && (
            <AppText variant="strong" isTabular>
              {value}
            </AppText>
          )}
          <ClassChip workClass={activity.workClass} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexShrink: 1, marginLeft: 'auto', alignItems: 'flex-end', gap: 2 },
});
