import { useCallback, useState } from 'react';

import { useServices } from 'context/ServicesContext';
import { parseEntries } from 'domain/import/entries';
import { planImport } from 'domain/import/plan';
import { hasRequiredAnswers } from 'domain/import/questions';
import useData from 'hooks/useData';
import { getUserMessage } from 'utils/errors';

import useAsyncResult from './useAsyncResult';

/**
 * Parses a table and plans its import, again after each answer. Only an answer about a format
 * parses the rows again. `plan` is null until the file's questions are answered.
 */
export default function useImportPlan(table, columns, answers) {
  const { createId } = useServices().crypto;
  // Read once: with live data, the import's own write would replan every row as a duplicate.
  const [data] = useState(useData());
  const { dateOrder, durationUnit, decimalMark } = answers;

  const parseFile = useCallback(
    (onProgress) =>
      parseEntries(table, columns, { dateOrder, durationUnit, decimalMark }, onProgress),
    [table, columns, dateOrder, durationUnit, decimalMark],
  );
  const parsing = useAsyncResult(parseFile);
  const parsedFile = parsing.isCurrent ? parsing.result : null;

  const planFile = useCallback(
    async (onProgress) => {
      if (!parsedFile || !hasRequiredAnswers(parsedFile, answers)) return null;
      return planImport(data, { parsedFile, answers, onProgress }, { now: new Date(), createId });
    },
    [data, parsedFile, answers, createId],
  );
  const planning = useAsyncResult(planFile);

  const error = parsing.error ?? planning.error;
  return {
    parsedFile,
    plan: parsedFile && planning.result,
    progress: parsing.progress ?? planning.progress,
    errorMessage: error && getUserMessage(error),
  };
}
