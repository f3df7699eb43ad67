import Button from 'component/button/Button';
import Notice from 'component/card/Notice';
import EmptyState from 'component/layout/EmptyState';
import Progress from 'component/layout/Progress';
import Screen from 'component/layout/Screen';
import { MAX_IMPORT_BYTES } from 'constants/limits';
import { parseTable } from 'domain/import/table';
import useAsyncAction from 'hooks/useAsyncAction';
import useFilePicker from 'hooks/useFilePicker';
import useProgress from 'hooks/useProgress';

import SourcesSection from './SourcesSection';

const PICKER_OPTIONS = {
  maxBytes: MAX_IMPORT_BYTES,
  tooLargeMessage:
    'This file is over 50 MB. Export a shorter period and import one file at a time.',
  notUtf8Message:
    'This file is not a UTF-8 CSV. Export it again as CSV, or save it from your spreadsheet as CSV UTF-8.',
};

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
      <SourcesSection />
    </Screen>
  );
}
