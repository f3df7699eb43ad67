import { useState } from 'react';

import { getColumnsError, matchColumns } from 'domain/import/columns';
import useDiscardConfirmation from 'hooks/useDiscardConfirmation';

import ColumnsStep from './ColumnsStep';
import FileReview from './FileReview';
import ResultStep from './ResultStep';

/** The steps for one parsed file. Its columns and answers outlive an Undo, so they can be fixed. */
export default function FileImport({ file, onClose }) {
  const confirmDiscard = useDiscardConfirmation();
  const [matchedColumns] = useState(() => matchColumns(file.table.headers));
  const [columns, setColumns] = useState(matchedColumns);
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const [answers, setAnswers] = useState({});
  const [change, setChange] = useState(null);

  async function closeFile() {
    const hasInput = columns !== matchedColumns || Object.keys(answers).length > 0;
    if (!hasInput || (await confirmDiscard())) onClose();
  }

  function applyColumns(editedColumns) {
    // Answers about formats and people were given for the cells of the previous columns.
    const { dateOrder, durationUnit, decimalMark, person, ...otherAnswers } = answers;
    if (editedColumns !== columns) setAnswers(otherAnswers);
    setColumns(editedColumns);
    setIsEditingColumns(false);
  }

  if (change) return <ResultStep file={file} change={change} onUndone={() => setChange(null)} />;
  if (isEditingColumns || getColumnsError(file.table, columns)) {
    return (
      <ColumnsStep
        file={file}
        initialColumns={columns}
        onSubmit={applyColumns}
        onBack={isEditingColumns ? () => setIsEditingColumns(false) : onClose}
      />
    );
  }
  return (
    <FileReview
      file={file}
      columns={columns}
      answers={answers}
      onAnswer={(newAnswers) => setAnswers({ ...answers, ...newAnswers })}
      onEditColumns={() => setIsEditingColumns(true)}
      onImported={setChange}
      onClose={onClose}
      onBack={closeFile}
    />
  );
}
