import { useState } from 'react';

import DateTimeField from 'component/input/DateTimeField';
import FieldError from 'component/input/FieldError';
import FieldGroup from 'component/input/FieldGroup';
import Section from 'component/layout/Section';
import { useFormatter } from 'context/FormatterContext';
import { useToday } from 'context/TodayContext';
import { getWallClocks } from 'domain/timing';
import { addCalendarDays } from 'utils/calendar';

import DurationChips from '../DurationChips';
import DurationField from '../DurationField';
import OverlapWarning from './OverlapWarning';

const PRESET_MINUTES = [5, 15, 30, 60, 120];

/**
 * The date, the start, and either the duration or the end. `timing` is the result of `edits`, and
 * `onChange` receives the next edits.
 */
export default function TimingFields({
  activityId,
  timing,
  edits,
  error,
  shouldShowEnd,
  onChange,
}) {
  const today = useToday();
  const { formatDate } = useFormatter();
  const [isUsingEndTime, setIsUsingEndTime] = useState(shouldShowEnd);
  const { start, end } = getWallClocks(timing);

  const setDuration = (durationSec) => onChange({ ...edits, durationSec, endTime: undefined });

  // Confirming the time that was shown keeps a timer's exact seconds.
  function setEndTime(endTime) {
    if (endTime !== end.time) onChange({ date: start.date, startTime: start.time, endTime });
  }

  // Moving the start keeps whichever of the duration and the end is on screen.
  function setStartTime(startTime) {
    const length = isUsingEndTime ? { endTime: end.time } : { durationSec: timing.durationSec };
    if (startTime !== start.time) onChange({ date: start.date, startTime, ...length });
  }

  function getEndSuffix() {
    if (end.date <= start.date) return '';
    return end.date === addCalendarDays(start.date, 1) ? ', next day' : `, ${formatDate(end.date)}`;
  }

  return (
    <Section
      title="When"
      isMinor
      action={{
        label: isUsingEndTime ? 'Use duration' : 'Use end time',
        onPress: () => setIsUsingEndTime(!isUsingEndTime),
      }}
    >
      <FieldGroup>
        <DateTimeField
          mode="date"
          label="Date"
          value={start.date}
          maximumDate={today}
          onChange={(date) => onChange({ ...edits, date })}
        />
        <DateTimeField mode="time" label="Start" value={start.time} onChange={setStartTime} />
        {isUsingEndTime ? (
          <DateTimeField
            mode="time"
            label="End"
            value={end.time}
            suffix={getEndSuffix()}
            onChange={setEndTime}
          />
        ) : (
          <DurationField label="Duration" value={timing.durationSec} onChange={setDuration} />
        )}
      </FieldGroup>
      <DurationChips
        presetMinutes={PRESET_MINUTES}
        value={timing.durationSec}
        onChange={setDuration}
      />
      <FieldError message={error} />
      <OverlapWarning activity={{ ...timing, id: activityId }} />
    </Section>
  );
}
