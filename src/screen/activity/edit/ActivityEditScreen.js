import AssignmentField from 'component/assignment/AssignmentField';
import Notice from 'component/card/Notice';
import ScopeNote from 'component/card/ScopeNote';
import CategoryField from 'component/input/CategoryField';
import ClassGrid from 'component/input/ClassGrid';
import NoteField from 'component/input/NoteField';
import RateField from 'component/input/RateField';
import Screen from 'component/layout/Screen';
import Section from 'component/layout/Section';
import { getDurationProblem } from 'domain/timer';

import ActivityActions from './ActivityActions';
import TimingFields from './TimingFields';
import useActivityForm from './useActivityForm';
import ValueFooter from './ValueFooter';

const MESSAGE_BY_PROBLEM = {
  zero: 'This timer measured no time. Set how long you worked, and the entry will count.',
  too_long: 'This timer ran for over 24 hours. Set when you finished, and the entry will count.',
  long: 'This is over 12 hours. If you forgot the timer, set when you finished.',
};

/** Adds an activity or changes one. */
export default function ActivityEditScreen({ route }) {
  const { form, original, timing, rate, inheritedRate, setTimingEdits, leaveScreen } =
    useActivityForm(route.params ?? {});
  const { values, fieldErrors, getFieldProps, updateValues } = form;
  const { durationSec } = timing;
  const problem = original && getDurationProblem(original);
  // A stored entry, such as a timer that was just stopped, mostly needs only its class.
  const isClassFirst = Boolean(original) && !problem;

  const classSection = (
    <Section title="Class" isMinor>
      <ClassGrid label="Class" {...getFieldProps('workClass')} />
      <ScopeNote projectId={values.projectId} />
    </Section>
  );

  return (
    <Screen
      title={original ? 'Edit entry' : 'Add work'}
      footer={<ValueFooter form={form} durationSec={durationSec} rate={rate} />}
    >
      {problem && durationSec === original.durationSec && (
        <Notice tone="warning" message={MESSAGE_BY_PROBLEM[problem]} />
      )}
      <AssignmentField value={values} error={fieldErrors.clientId} onChange={updateValues} />
      {isClassFirst && classSection}
      <CategoryField {...getFieldProps('category')} />
      <TimingFields
        activityId={original?.id}
        timing={timing}
        edits={values.timingEdits}
        error={fieldErrors.timing}
        shouldShowEnd={problem === 'long' || problem === 'too_long'}
        onChange={setTimingEdits}
      />
      {!isClassFirst && classSection}
      <NoteField label="Note" placeholder="What was it about?" {...getFieldProps('note')} />
      <RateField
        label="Rate override"
        inheritedRate={inheritedRate}
        {...getFieldProps('rateOverride')}
      />
      {original && (
        <ActivityActions
          activity={original}
          durationSec={durationSec}
          form={form}
          onDeleted={leaveScreen}
        />
      )}
    </Screen>
  );
}
