import { useState } from 'react';

import DateTimeField from 'component/input/DateTimeField';
import FieldError from 'component/input/FieldError';
import FieldGroup from 'component/input/FieldGroup';
import OptionTile from 'component/input/OptionTile';
import Grid from 'component/layout/Grid';
import { useToday } from 'context/TodayContext';
import { getAllTimeRange } from 'domain/activityLog';
import useData from 'hooks/useData';
import { addCalendarDays, getMonthRange, getWeekRange, getYearRange } from 'utils/calendar';

import Dialog from './Dialog';

/**
 * Picks a DateRange by its two ends, or in one tap from common ranges. Either calls
 * `onSelect(range)` and then `onDismiss`.
 */
export default function DateRangeDialog({ selectedValue, onSelect, onDismiss }) {
  const today = useToday();
  const shortcuts = listShortcuts(useData(), today);
  const [range, setRange] = useState(selectedValue ?? getMonthRange(today));
  const isReversed = range.endDate < range.startDate;

  function selectRange(selectedRange) {
    onSelect(selectedRange);
    onDismiss();
  }

  return (
    <Dialog
      title="Choose dates"
      action={{ label: 'Apply', isDisabled: isReversed, onPress: () => selectRange(range) }}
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
          onChange={(startDate) => setRange({ ...range, startDate })}
        />
        <DateTimeField
          mode="date"
          label="To"
          value={range.endDate}
          onChange={(endDate) => setRange({ ...range, endDate })}
        />
      </FieldGroup>
      {isReversed && <FieldError message="The last day is before the first. Change one of them." />}
    </Dialog>
  );
}

function listShortcuts({ settings, activityLog }, today) {
  const thisMonth = getMonthRange(today);
  const thisYear = getYearRange(today);
  return [
    { label: 'This month', range: thisMonth },
    { label: 'Last month', range: getMonthRange(addCalendarDays(thisMonth.startDate, -1)) },
    { label: 'This year', range: thisYear },
    { label: 'Last year', range: getYearRange(addCalendarDays(thisYear.startDate, -1)) },
    { label: 'This week', range: getWeekRange(today, settings.weekStart) },
    { label: 'All time', range: getAllTimeRange(activityLog, today) },
  ];
}
