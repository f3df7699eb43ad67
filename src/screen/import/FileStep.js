import Button from 'component/button/Button';
import Notice from 'component/card/Notice';
import IconTile from 'component/icon/IconTile';
import EmptyState from 'component/layout/EmptyState';
import Progress from 'component/layout/Progress';
import Screen from 'component/layout/Screen';
import Section from 'component/layout/Section';
import Row from 'component/row/Row';
import RowGroup from 'component/row/RowGroup';
import { MAX_IMPORT_BYTES } from 'constants/limits';
import { parseTable } from 'domain/import/table';
import useAsyncAction from 'hooks/useAsyncAction';
import useFilePicker from 'hooks/useFilePicker';

import useProgress from './useProgress';

const PICKER_OPTIONS = {
  maxBytes: MAX_IMPORT_BYTES,
  tooLargeMessage:
    'This file is over 50 MB. Export a shorter period and import one file at a time.',
  notUtf8Message:
    'This file is not a UTF-8 CSV. Export it again as CSV, or save it from your spreadsheet as CSV UTF-8.',
};

const SOURCES = [
  {
    name: 'Toggl Track',
    icon: 'power',
    tone: 'goodwill',
    steps: 'Reports › Detailed › Export › CSV',
  },
  { name: 'Clockify', icon: 'time', tone: 'info', steps: 'Reports › Detailed › Export › CSV' },
  {
    name: 'Harvest',
    icon: 'leaf',
    tone: 'warning',
    steps: 'Reports › Detailed time › Export › CSV',
  },
  { name: 'Kimai', icon: 'stopwatch', tone: 'success', steps: 'My times › Export › CSV' },
  {
    name: 'A spreadsheet',
    icon: 'grid',
    tone: 'primary',
    steps: 'Dates and durations, saved as CSV UTF-8',
  },
];

/** Says where to get a file, then picks and parses it. */
export default function FileStep({ onFileParsed }) {
  const pickFile = useFilePicker();
  const [progress, setProgress] = useProgress();
  const [openFile, { isRunning, errorMessage }] = useAsyncAction(async () => {
    setProgress(null);
    const file = await pickFile(PICKER_OPTIONS);
    if (file) onFileParsed({ name: file.name, table: await parseTable(file.text, setProgress) });
  });

  const footer =
    isRunning && progress !== null ? (
      <Progress label="Reading the file" fraction={progress} />
    ) : (
      <Button
        label="Choose a CSV file"
        icon="document-text"
        isBusy={isRunning}
        onPress={openFile}
      />
    );

  return (
    // The key scrolls the screen back to the top, where a refusal is shown.
    <Screen key={errorMessage} title="Import" footer={footer}>
      <Notice message={errorMessage} />
      <EmptyState
        icon="download"
        title="Bring your history"
        message="See what past unpaid work has cost you. You review the file first, and it stays on this phone."
      />
      <Section title="Where to get the file" isMinor>
        <RowGroup>
          {SOURCES.map(({ name, icon, tone, steps }) => (
            <Row
              key={name}
              leading={<IconTile icon={icon} tone={tone} size={38} />}
              title={name}
              subtitle={steps}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
