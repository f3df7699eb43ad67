import { useState } from 'react';

import { useFormatter } from 'context/FormatterContext';
import { useToday } from 'context/TodayContext';
import { updateSettings } from 'domain/settings';
import useCommand from 'hooks/useCommand';
import useData from 'hooks/useData';
import useSnackbarAction from 'hooks/useSnackbarAction';
import { getMonthRange } from 'utils/calendar';

/**
 * @param {{ format?: string, range?: object, clientId?: string }} [params] The route's params.
 * @returns {[import('domain/export/buildExportFile').ExportOptions, (fields: object) => void]}
 */
export default function useExportOptions({ format = 'csv', range, clientId } = {}) {
  const { clients, settings } = useData();
  const { locale } = useFormatter();
  const runCommand = useCommand();
  const today = useToday();
  const [options, setOptions] = useState({
    format,
    range: range ?? getMonthRange(today),
    clientId,
    projectId: undefined,
    hasDecimalComma: settings.hasCsvDecimalComma && locale.decimalSeparator === ',',
    summaryExtension: 'pdf',
    hasAmounts: true,
    hasNotes: false,
  });

  const saveSeparator = useSnackbarAction((hasCsvDecimalComma) =>
    runCommand(updateSettings, { hasCsvDecimalComma }),
  );

  function changeOptions(fields) {
    if ('hasDecimalComma' in fields) saveSeparator(fields.hasDecimalComma);
    setOptions((current) => {
      const next = { ...current, ...fields };
      if (next.format === 'summary' && clients.length === 1) next.clientId ??= clients[0].id;
      if (next.clientId !== current.clientId) next.projectId = undefined;
      return next;
    });
  }

  return [options, changeOptions];
}
