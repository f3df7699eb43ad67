import { useNavigation } from '@react-navigation/native';

import Button from 'component/button/Button';
import EmptyState from 'component/layout/EmptyState';
import { ROUTES } from 'constants/routes';
import { useToday } from 'context/TodayContext';
import { getAllTimeRange } from 'domain/activityLog';
import { hasWorkOutsideRange } from 'domain/report/buildReport';
import useData from 'hooks/useData';

/** Shown when no activity matches the report's `filter`. */
export default function EmptyReport({ filter, onRangeChange }) {
  const navigation = useNavigation();
  const { activityLog } = useData();
  const today = useToday();
  const { clientId } = filter;
  const hasOtherWork = hasWorkOutsideRange(activityLog, filter);

  const addWork = () => navigation.navigate(ROUTES.activityEdit, { clientId });
  const showAllTime = () => onRangeChange(getAllTimeRange(activityLog, today));

  return (
    <EmptyState
      icon="stats-chart"
      title={clientId ? 'No work for this client in this period' : 'No work in this period'}
      message={
        hasOtherWork
          ? 'Choose other dates, or add the work you did.'
          : 'Record some work to see where unpaid time goes, and whether it is growing.'
      }
    >
      <Button label="Add work" icon="add" onPress={addWork} />
      {hasOtherWork && <Button label="Show all time" variant="tonal" onPress={showAllTime} />}
    </EmptyState>
  );
}
