import AssignmentField from 'component/assignment/AssignmentField';
import Notice from 'component/card/Notice';
import ScopeNote from 'component/card/ScopeNote';
import CategoryField from 'component/input/CategoryField';
import ClassGrid from 'component/input/ClassGrid';
import NoteField from 'component/input/NoteField';
import RateField from 'component/input/RateField';
import Screen from 'component/layout/Screen';
import Section from 'component/layout/Section';
import { isValidDuration } from 'domain/activityLog';

import ActivityActions from './ActivityActions';
import TimingFields from './TimingFields';
import useActivityForm from './useActivityForm';
import ValueFooter from './ValueFooter';

/** Adds an activity or changes one. */
export default function ActivityEditScreen({ route }) {
  const { form, original, timing, rate, inheritedRate, setTimingEdits, leaveScreen } =
    useActivityForm(route.params ?? {});
  const { values, fieldErrors, getFieldProps, updateValues } = form;
  const { durationSec } = timing;

  return (
    <Screen
      title={original ? 'Edit entry' : 'Add work'}
      footer={<ValueFooter form={form} durationSec={durationSec} rate={rate} />}
    >
      {original && !isValidDuration(original.durationSec) && !isValidDuration(durationSec) && (
        <Notice
          tone="warning"
          message={`This timer ${original.durationSec === 0 ? 'measured no time' : 'ran for over 24 hours'}. Set how long you worked, and the entry will count.`}
        />
      )}
      <AssignmentField value={values} error={fieldErrors.clientId} onChange={updateValues} />
      <CategoryField {...getFieldProps('category')} />
      <TimingFields
        activityId={original?.id}
        timing={timing}
        edits={values.timingEdits}
        error={fieldErrors.timing}
        onChange={setTimingEdits}
      />
      <Section title="Class" isMinor>
        <ClassGrid label="Class" {...getFieldProps('workClass')} />
        <ScopeNote projectId={values.projectId} />
      </Section>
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
