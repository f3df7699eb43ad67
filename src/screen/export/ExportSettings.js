import Row from 'component/row/Row';
import RowGroup from 'component/row/RowGroup';
import SwitchRow from 'component/row/SwitchRow';
import { useFormatter } from 'context/FormatterContext';
import { getAssignmentNames } from 'domain/assignment';
import useData from 'hooks/useData';

import { ALL_CLIENTS, ALL_PROJECTS, FILE_TYPES, SEPARATORS } from './choices';

/** The options that apply to the chosen format. `onOpenPicker` receives an option's field name. */
export default function ExportSettings({ options, onChange, onOpenPicker }) {
  const data = useData();
  const { formatRange, locale } = useFormatter();
  const { clientName, projectName = ALL_PROJECTS.label } = getAssignmentNames(data, options);
  const isSummary = options.format === 'summary';
  const hasSummary = isSummary && options.clientId !== undefined;
  const hasClients = data.clients.length > 0;
  const hasProjects = data.projects.some(({ clientId }) => clientId === options.clientId);
  const hasSeparatorChoice = options.format === 'csv' && locale.decimalSeparator === ',';
  const noClientLabel = isSummary ? 'Not chosen' : ALL_CLIENTS.label;

  const renderPickerRow = (field, title, value) => (
    <Row
      title={title}
      value={value}
      aria-label={`${title}: ${value}`}
      onPress={() => onOpenPicker(field)}
    />
  );
  const renderChoiceRow = (field, title, choices) =>
    renderPickerRow(field, title, choices.find(({ value }) => value === options[field]).label);
  const renderSwitchRow = (field, title, subtitle) => (
    <SwitchRow
      title={title}
      subtitle={subtitle}
      isOn={options[field]}
      onChange={(isOn) => onChange({ [field]: isOn })}
    />
  );

  return (
    <RowGroup>
      {renderPickerRow('range', 'Dates', formatRange(options.range))}
      {hasClients &&
        renderPickerRow('clientId', 'Client', options.clientId ? clientName : noClientLabel)}
      {hasSeparatorChoice && renderChoiceRow('hasDecimalComma', 'Separator', SEPARATORS)}
      {hasSummary && hasProjects && renderPickerRow('projectId', 'Project', projectName)}
      {hasSummary && renderChoiceRow('summaryExtension', 'File type', FILE_TYPES)}
      {hasSummary && renderSwitchRow('hasAmounts', 'Show amounts')}
      {hasSummary &&
        renderSwitchRow(
          'hasNotes',
          'Show my notes',
          options.hasNotes && 'The client will read them',
        )}
    </RowGroup>
  );
}
