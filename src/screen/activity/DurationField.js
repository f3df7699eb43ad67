import { useState } from 'react';

import FormDialog from 'component/dialog/FormDialog';
import NumberField from 'component/input/NumberField';
import PickerField from 'component/input/PickerField';
import Grid from 'component/layout/Grid';
import { useFormatter } from 'context/FormatterContext';
import { isValidDuration } from 'domain/activityLog';
import { formatDuration, roundToMinute, SECONDS_PER_HOUR, splitDuration } from 'utils/duration';
import { AppError } from 'utils/errors';
import { parseNumberFields } from 'utils/numberInput';

/** A PickerField for a duration typed as hours and minutes. `value` and `onChange` carry seconds. */
export default function DurationField({ label, value, onChange }) {
  const { locale } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const displayedSec = roundToMinute(value);
  const initial = splitDuration(isValidDuration(value) ? displayedSec : 0);

  function applyDuration(texts) {
    const { hours, minutes } = parseNumberFields(texts, locale.groupingSeparator);
    const durationSec = Math.round((hours ?? 0) * SECONDS_PER_HOUR + (minutes ?? 0) * 60);
    if (!isValidDuration(durationSec)) {
      throw new AppError(`durationSec ${durationSec} is out of range`, {
        userMessage: 'Enter more than 0 minutes and at most 24 hours.',
      });
    }
    // Confirming what was shown keeps a timer's exact seconds.
    if (durationSec !== displayedSec || !isValidDuration(value)) onChange(durationSec);
  }

  return (
    <>
      <PickerField
        label={label}
        text={value === 0 ? 'Choose' : formatDuration(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FormDialog
          title={label}
          initialValues={{ hours: `${initial.hours || ''}`, minutes: `${initial.minutes || ''}` }}
          submitLabel="Done"
          renderFields={({ getFieldProps }) => (
            <Grid columnCount={2}>
              <NumberField
                label="Hours"
                placeholder="0"
                selectTextOnFocus
                {...getFieldProps('hours')}
              />
              <NumberField
                label="Minutes"
                placeholder="0"
                selectTextOnFocus
                autoFocus
                {...getFieldProps('minutes')}
              />
            </Grid>
          )}
          onSubmit={applyDuration}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
