import { useMemo, useState } from 'react';
import { Platform } from 'react-native';

import ExportButtons from 'component/button/ExportButtons';
import Screen from 'component/layout/Screen';
import Section from 'component/layout/Section';
import { useFormatter } from 'context/FormatterContext';
import { useToday } from 'context/TodayContext';
import { buildExportFile, countExportedActivities } from 'domain/export/buildExportFile';
import useData from 'hooks/useData';
import useFileExport from 'hooks/useFileExport';
import { joinDetails } from 'utils/text';

import CsvPreview from './CsvPreview';
import EmptyExport from './EmptyExport';
import ExportSettings from './ExportSettings';
import FormatPicker from './FormatPicker';
import OptionPicker from './OptionPicker';
import ReportPreview from './ReportPreview';
import SummaryPreview from './SummaryPreview';
import UnclassifiedRow from './UnclassifiedRow';
import useExportOptions from './useExportOptions';

const PREVIEW_BY_FORMAT = { csv: CsvPreview, text: ReportPreview, summary: SummaryPreview };

/** Builds a CSV, a text report or a client summary, and shares or saves it. */
export default function ExportScreen({ route }) {
  const data = useData();
  const today = useToday();
  const formatter = useFormatter();
  const { exportText, exportPdf } = useFileExport();
  const [options, changeOptions] = useExportOptions(route.params);
  const [pickerField, setPickerField] = useState(null);
  const entryCount = useMemo(() => countExportedActivities(data, options), [data, options]);
  const Preview = PREVIEW_BY_FORMAT[options.format];

  async function exportFile(destination) {
    const { regionCode } = formatter.locale;
    const isWebKit = Platform.OS === 'ios';
    const file = await buildExportFile(data, options, { formatter, today, regionCode, isWebKit });
    return file.html ? exportPdf({ ...file, destination }) : exportText({ ...file, destination });
  }

  return (
    <Screen
      title="Export"
      subtitle={joinDetails(
        formatter.formatRange(options.range),
        entryCount === 0 && 'Nothing to export',
      )}
      footer={
        <ExportButtons contentKey={options} isDisabled={entryCount === 0} onExport={exportFile} />
      }
    >
      <FormatPicker value={options.format} onChange={(format) => changeOptions({ format })} />
      <ExportSettings options={options} onChange={changeOptions} onOpenPicker={setPickerField} />
      {options.format === 'summary' && <UnclassifiedRow options={options} />}
      {entryCount === 0 ? (
        <EmptyExport options={options} onOpenPicker={setPickerField} />
      ) : (
        <Section title="Preview" isMinor>
          <Preview options={options} entryCount={entryCount} />
        </Section>
      )}
      {pickerField && (
        <OptionPicker
          field={pickerField}
          options={options}
          onChange={changeOptions}
          onDismiss={() => setPickerField(null)}
        />
      )}
    </Screen>
  );
}
