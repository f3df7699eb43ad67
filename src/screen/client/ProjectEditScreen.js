import { useState } from 'react';

import SubmitButton from 'component/button/SubmitButton';
import NameField from 'component/input/NameField';
import NoteField from 'component/input/NoteField';
import NumberField from 'component/input/NumberField';
import RateField from 'component/input/RateField';
import Grid from 'component/layout/Grid';
import Screen from 'component/layout/Screen';
import { useFormatter } from 'context/FormatterContext';
import { PROJECT_DEFAULTS, saveProject } from 'domain/projects';
import { resolveRateByIds } from 'domain/rates';
import useCommand from 'hooks/useCommand';
import useData from 'hooks/useData';
import useForm from 'hooks/useForm';
import useLayout from 'hooks/useLayout';
import useLeaveGuard from 'hooks/useLeaveGuard';
import useRateOffer from 'hooks/useRateOffer';
import { findById } from 'utils/collections';
import { formatNumberInput, parseNumberFields } from 'utils/numberInput';

import ProjectActions from './ProjectActions';

/** Adds a project to a client or changes one. */
export default function ProjectEditScreen({ route }) {
  const { clientId, projectId } = route.params;
  const data = useData();
  const { locale } = useFormatter();
  const { textWidth } = useLayout();
  const runCommand = useCommand();
  const offerRate = useRateOffer();
  const [project] = useState(() => findById(data.projects, projectId) ?? PROJECT_DEFAULTS);

  const form = useForm(
    {
      name: project.name,
      scopeNote: project.scopeNote,
      status: project.status,
      rate: formatNumberInput(project.rate, locale.decimalSeparator),
      fixedFee: formatNumberInput(project.fixedFee, locale.decimalSeparator),
      agreedHours: formatNumberInput(project.agreedHours, locale.decimalSeparator),
    },
    saveValues,
  );
  const leaveScreen = useLeaveGuard(form.isDirty);

  async function saveValues({ rate, fixedFee, agreedHours, ...fields }, overrides) {
    const numbers = parseNumberFields({ rate, fixedFee, agreedHours }, locale.groupingSeparator);
    await runCommand(saveProject, { ...fields, ...numbers, ...overrides, id: projectId, clientId });
    leaveScreen();
    if (projectId && numbers.rate !== project.rate) {
      offerRate({ source: 'project', sourceId: projectId });
    }
  }

  return (
    <Screen
      title={projectId ? 'Edit project' : 'Add project'}
      footer={<SubmitButton form={form} />}
    >
      <NameField autoFocus={!projectId} {...form.getFieldProps('name')} />
      <NoteField
        label="Agreed scope"
        placeholder="What does the price cover?"
        hint="Shown when you classify work, and in client summaries."
        {...form.getFieldProps('scopeNote')}
      />
      <RateField
        inheritedRate={resolveRateByIds(data, { clientId })}
        {...form.getFieldProps('rate')}
      />
      <Grid columnCount={textWidth >= 270 ? 2 : 1}>
        <NumberField label="Fixed fee" placeholder="Optional" {...form.getFieldProps('fixedFee')} />
        <NumberField
          label="Agreed hours"
          placeholder="Optional"
          {...form.getFieldProps('agreedHours')}
        />
      </Grid>
      {projectId && <ProjectActions projectId={projectId} form={form} onDeleted={leaveScreen} />}
    </Screen>
  );
}
