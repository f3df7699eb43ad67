import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import Screen from 'component/layout/Screen';
import { ROUTES } from 'constants/routes';
import { useFormatter } from 'context/FormatterContext';
import { filterDays } from 'domain/activityFilter';
import { countActivities } from 'domain/activityLog';
import { sumDurations } from 'domain/totals';
import useData from 'hooks/useData';
import { joinDetails } from 'utils/text';

import ActivityList from './ActivityList';
import EmptyList from './EmptyList';
import FilterBar from './FilterBar';
import ReclassifyDialog from './ReclassifyDialog';
import SelectionFooter from './SelectionFooter';
import useSelection from './useSelection';

/** Every activity by day, with filters and reclassification of one or many. */
export default function ActivityListScreen({ navigation, route }) {
  const { activityLog } = useData();
  const { formatEntryCount, formatHours, formatNumber } = useFormatter();
  const [filter, setFilter] = useState(route.params?.filter ?? {});
  const [activitiesToReclassify, setActivitiesToReclassify] = useState(null);
  const days = useMemo(() => filterDays(activityLog, filter), [activityLog, filter]);
  const durationSec = useMemo(() => sumDurations(days), [days]);
  const selection = useSelection(days);
  const hasActivities = activityLog.days.length > 0;

  usePreventRemove(selection.isActive, selection.stopSelecting);

  const reclassifyOne = useCallback((activity) => setActivitiesToReclassify([activity]), []);
  const addWork = () => navigation.navigate(ROUTES.activityEdit, { clientId: filter.clientId });

  function changeFilter(nextFilter) {
    setFilter(nextFilter);
    if (selection.isActive) selection.selectNone();
  }

  return (
    <Screen
      title={selection.isActive ? `${formatNumber(selection.selectedIds.size)} selected` : 'Work'}
      subtitle={joinDetails(formatEntryCount(countActivities(days)), formatHours(durationSec))}
      action={
        selection.isActive
          ? { icon: 'close', label: 'Cancel', onPress: selection.stopSelecting }
          : { icon: 'add', label: 'Add', onPress: addWork }
      }
      footer={
        selection.isActive && (
          <SelectionFooter selection={selection} onReclassify={setActivitiesToReclassify} />
        )
      }
      isScrollable={false}
    >
      {hasActivities && <FilterBar filter={filter} onChange={changeFilter} />}
      {days.length > 0 ? (
        <ActivityList
          key={JSON.stringify(filter)}
          days={days}
          selection={selection}
          onReclassify={reclassifyOne}
        />
      ) : (
        <EmptyList
          isFiltered={hasActivities}
          onAddWork={addWork}
          onClearFilters={() => changeFilter({})}
        />
      )}
      {activitiesToReclassify && (
        <ReclassifyDialog
          activities={activitiesToReclassify}
          onReclassified={selection.stopSelecting}
          onDismiss={() => setActivitiesToReclassify(null)}
        />
      )}
    </Screen>
  );
}
