import { useNavigation } from '@react-navigation/native';

import RowGroup from 'component/row/RowGroup';
import SettingRow from 'component/row/SettingRow';
import { ROUTES } from 'constants/routes';
import { useFormatter } from 'context/FormatterContext';
import { filterDays } from 'domain/activityFilter';
import { countActivities } from 'domain/activityLog';
import { getSummaryFilter } from 'domain/summary/buildSummary';
import useData from 'hooks/useData';

/** Counts the unclassified activities that a client summary leaves out; nothing if there are none. */
export default function UnclassifiedRow({ options }) {
  const navigation = useNavigation();
  const { formatCount } = useFormatter();
  const filter = { ...getSummaryFilter(options), workClasses: [null] };
  const count = countActivities(filterDays(useData().activityLog, filter));
  if (count === 0) return null;

  return (
    <RowGroup>
      <SettingRow
        icon="hourglass"
        tone="awaiting"
        title={`${formatCount(count, 'unclassified entry', 'unclassified entries')} left out`}
        onPress={() => navigation.navigate(ROUTES.activityList, { filter })}
      />
    </RowGroup>
  );
}
