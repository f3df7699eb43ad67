import { useState } from 'react';

import SubmitButton from 'component/button/SubmitButton';
import ClassGrid from 'component/input/ClassGrid';
import FieldError from 'component/input/FieldError';
import FieldGroup from 'component/input/FieldGroup';
import Screen from 'component/layout/Screen';
import Section from 'component/layout/Section';
import { useFeedback } from 'context/FeedbackContext';
import { useFormatter } from 'context/FormatterContext';
import { getActivity } from 'domain/activities';
import { getSplitError, splitActivity } from 'domain/split';
import { calculateValueCents } from 'domain/valuation';
import useCommand from 'hooks/useCommand';
import useData from 'hooks/useData';
import useForm from 'hooks/useForm';
import useLeaveGuard from 'hooks/useLeaveGuard';
import { roundToMinute } from 'utils/duration';
import { joinDetails } from 'utils/text';

import ActivitySummary from '../ActivitySummary';
import DurationChips from '../DurationChips';
import DurationField from '../DurationField';

const PRESET_MINUTES = [5, 10, 15, 30, 60];

/** Splits an activity in two, with a class for each part. */
export default function ActivitySplitScreen({ route }) {
  const data = useData();
  const { showMessage } = useFeedback();
  const { formatMoney } = useFormatter();
  const runCommand = useCommand();
  const [activity] = useState(() => getActivity(data, route.params.activityId));
  const halfDurationSec = roundToMinute(activity.durationSec / 2);

  const form = useForm(
    { secondDurationSec: halfDurationSec, firstClass: activity.workClass, secondClass: null },
    saveParts,
  );
  const leaveScreen = useLeaveGuard(form.isDirty);

  async function saveParts({ secondDurationSec, firstClass, secondClass }) {
    const workClasses = [firstClass, secondClass];
    await runCommand(splitActivity, { id: activity.id, secondDurationSec, workClasses });
    leaveScreen();
    showMessage('Split into two entries');
  }

  const secondDuration = form.getFieldProps('secondDurationSec');
  const getRemainder = (durationSec) => Math.max(0, activity.durationSec - durationSec);

  function describePart(name, durationSec, workClass) {
    const part = { ...activity, durationSec, workClass };
    return joinDetails(name, formatMoney(calculateValueCents(part, data.settings.roundingMinutes)));
  }

  return (
    <Screen
      title="Split in two"
      subtitle="Both parts keep the rate"
      footer={<SubmitButton form={form} label="Split" icon="cut" />}
    >
      <ActivitySummary activity={activity} />
      <Section title="How long was the second part?" isMinor>
        <DurationChips
          presetMinutes={PRESET_MINUTES.filter((minutes) => minutes * 60 < activity.durationSec)}
          {...secondDuration}
        />
        <FieldGroup>
          <DurationField
            label="First part"
            value={getRemainder(secondDuration.value)}
            onChange={(durationSec) => secondDuration.onChange(getRemainder(durationSec))}
          />
          <DurationField label="Second part" {...secondDuration} />
        </FieldGroup>
        <FieldError message={getSplitError(activity, secondDuration.value)} />
      </Section>
      <Section
        title={describePart(
          'First part',
          getRemainder(secondDuration.value),
          form.values.firstClass,
        )}
        isMinor
      >
        <ClassGrid label="Class of the first part" {...form.getFieldProps('firstClass')} />
      </Section>
      <Section
        title={describePart('Second part', secondDuration.value, form.values.secondClass)}
        isMinor
      >
        <ClassGrid label="Class of the second part" {...form.getFieldProps('secondClass')} />
      </Section>
    </Screen>
  );
}
