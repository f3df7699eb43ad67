import AssignmentField from 'component/assignment/AssignmentField';
import SubmitButton from 'component/button/SubmitButton';
import CategoryField from 'component/input/CategoryField';
import NoteField from 'component/input/NoteField';
import Screen from 'component/layout/Screen';
import Section from 'component/layout/Section';
import RowGroup from 'component/row/RowGroup';
import StartAgainRow from 'component/row/StartAgainRow';
import { DEFAULT_CATEGORY } from 'constants/categories';
import { getDefaultAssignment } from 'domain/assignment';
import { listTimerSuggestions } from 'domain/timer';
import useData from 'hooks/useData';
import useForm from 'hooks/useForm';
import useLeaveGuard from 'hooks/useLeaveGuard';
import useTimerControls from 'hooks/useTimerControls';

const SUGGESTION_COUNT = 3;

/** The form for a new timer, under the recent combinations that start in one tap. */
export default function TimerSetup() {
  const data = useData();
  const suggestions = listTimerSuggestions(data, SUGGESTION_COUNT);
  const { startTiming } = useTimerControls();
  const form = useForm(
    () => ({ ...getDefaultAssignment(data), category: DEFAULT_CATEGORY, note: '' }),
    startTiming,
  );
  const { values, fieldErrors, getFieldProps, updateValues } = form;
  useLeaveGuard(values.note !== '');

  return (
    <Screen
      title="Timer"
      subtitle="Classify it when you stop"
      footer={<SubmitButton form={form} label="Start" icon="play" />}
    >
      {suggestions.length > 0 && (
        <Section title="Start again" isMinor>
          <RowGroup>
            {suggestions.map((suggestion) => (
              <StartAgainRow key={suggestion.key} suggestion={suggestion} note={values.note} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title="Client and project" isMinor>
        <AssignmentField value={values} error={fieldErrors.clientId} onChange={updateValues} />
      </Section>
      <CategoryField {...getFieldProps('category')} />
      <NoteField label="Note" placeholder="What is it about?" {...getFieldProps('note')} />
    </Screen>
  );
}
