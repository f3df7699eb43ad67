import { useState } from 'react';

import DateTimeField from 'component/input/DateTimeField';
import FieldGroup from 'component/input/FieldGroup';
import OptionTile from 'component/input/OptionTile';
import Grid from 'component/layout/Grid';
import { useToday } from 'context/TodayContext';
import { getAllTimeRange } from 'domain/activityLog';
import useData from 'hooks/useData';
import {
  addCalendarDays,
  getMonthRange,
  getPreviousMonthRange,
  getWeekRange,
  getYearRange,
} from 'utils/calendar';

import Dialog from './Dialog';

/**
 * Picks a DateRange by its two ends, or in one tap from common ranges. Either calls
 * `onSelect(range)` and then `onDismiss`.
 */
export default function DateRangeDialog({ selectedValue, onSelect, onDismiss }) {
  const today = useToday();
  const shortcuts = listShortcuts(useData(), today);
  const [range, setRange] = useState(selectedValue ?? getMonthRange(today));

  function changeStartDate(startDate) {
    setRange({ startDate, endDate: startDate > range.endDate ? startDate : range.endDate });
  }

  function selectRange(selectedRange) {
    onSelect(selectedRange);
    onDismiss();
  }

  return (
    <Dialog
      title="Choose dates"
      action={{ label: 'Apply', onPress: () => selectRange(range) }}
      onDismiss={onDismiss}
    >
      <Grid columnCount={2}>
        {shortcuts.map((shortcut) => (
          <OptionTile
            key={shortcut.label}
            role="button"
            label={shortcut.label}
            onPress={() => selectRange(shortcut.range)}
          />
        ))}
      </Grid>
      <FieldGroup>
        <DateTimeField
          mode="date"
          label="From"
          value={range.startDate}
          onChange={changeStartDate}
        />
        <DateTimeField
          mode="date"
          label="To"
          value={range.endDate}
          minimumDate={range.startDate}
          onChange={(endDate) => setRange({ ...range, endDate })}
        />
      </FieldGroup>
    </Dialog>
  );
}

function listShortcuts({ settings, activityLog }, today) {
  const thisYear = getYearRange(today);
  return [
    { label: 'This month', range: getMonthRange(today) },
    { label: 'Last month', range: getPreviousMonthRange(today) },
    { label: 'This year', range: thisYear },
    { label: 'Last year', range: getYearRange(addCalendarDays(thisYear.startDate, -1)) },
    { label: 'This week', range: getWeekRange(today, settings.weekStart) },
    { label: 'All time', range: getAllTimeRange(activityLog, today) },
  ];
}
