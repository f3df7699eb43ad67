import ExportButtons from 'component/button/ExportButtons';
import { useDatabase } from 'context/DatabaseContext';
import { useToday } from 'context/TodayContext';
import useFileExport from 'hooks/useFileExport';

import Dialog from './Dialog';

/** Exports the raw text of the stored values that could not be read. */
export default function DamagedDataDialog({ onDismiss }) {
  const { database } = useDatabase();
  const { exportText } = useFileExport();
  const today = useToday();

  async function exportDamagedData(destination) {
    return exportText({
      name: `offscope-damaged-data-${today}.json`,
      mimeType: 'application/json',
      text: JSON.stringify(await database.readDamagedTexts(), null, 2),
      destination,
    });
  }

  return (
    <Dialog
      title="Export damaged data"
      message="The file holds the text that Offscope could not read. Open it in a text editor to see what it contained."
      cancelLabel="Close"
      onDismiss={onDismiss}
    >
      <ExportButtons onExport={exportDamagedData} />
    </Dialog>
  );
}
