import { useFormatter } from 'context/FormatterContext';
import useData from 'hooks/useData';
import { getLocalDate } from 'utils/calendar';

/**
 * @returns {{ dateText: ?string, statusText: string }} "Jan 3" and "Last backup: Jan 3", or null
 *   and "No backup yet".
 */
export default function useLastBackup() {
  const { lastBackupAt } = useData().settings;
  const { formatRelativeDate } = useFormatter();
  if (lastBackupAt === null) return { dateText: null, statusText: 'No backup yet' };
  const dateText = formatRelativeDate(getLocalDate(new Date(lastBackupAt)));
  return { dateText, statusText: `Last backup: ${dateText}` };
}
