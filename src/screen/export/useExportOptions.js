import { useState } from 'react';

import { useToday } from 'context/TodayContext';
import useData from 'hooks/useData';
import { getMonthRange } from 'utils/calendar';

/**
 * @param {{ format?: string, range?: object, clientId?: string }} [params] The route's params.
 * @returns {[import('domain/export/buildExportFile').ExportOptions, (fields: object) => void]}
 */
export default function useExportOptions({ format = 'csv', range, clientId } = {}) {
  const { clients } = useData();
  const today = useToday();
  const [options, setOptions] = useState({
    format,
    range: range ?? getMonthRange(today),
    clientId,
    projectId: undefined,
    hasDecimalComma: false,
    summaryExtension: 'pdf',
    hasAmounts: true,
    hasNotes: false,
  });

  function changeOptions(fields) {
    setOptions((current) => {
      const next = { ...current, ...fields };
      if (next.format === 'summary' && clients.length === 1) next.clientId ??= clients[0].id;
      if (next.clientId !== current.clientId) next.projectId = undefined;
      return next;
    });
  }

  return [options, changeOptions];
}
