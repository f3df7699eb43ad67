import { useState } from 'react';

import Notice from 'component/card/Notice';
import EmptyState from 'component/layout/EmptyState';
import Progress from 'component/layout/Progress';
import StepScreen from 'component/layout/StepScreen';
import { useFormatter } from 'context/FormatterContext';

import ClientStep from './ClientStep';
import QuestionStep from './QuestionStep';
import { listFileQuestions } from './questionTexts';
import ReviewStep from './ReviewStep';
import useImportPlan from './useImportPlan';

/** Asks what the file cannot settle, one question at a time, and then shows the review. */
export default function FileReview({
  file,
  columns,
  answers,
  onAnswer,
  onEditColumns,
  onImported,
  onClose,
  onBack,
}) {
  const formatter = useFormatter();
  const { parsedFile, plan, progress, errorMessage } = useImportPlan(file.table, columns, answers);
  const [isEditingClient, setIsEditingClient] = useState(false);

  const fileQuestions = parsedFile ? listFileQuestions(parsedFile, answers, formatter) : [];
  const openQuestion = fileQuestions.find(({ value }) => value === undefined);

  function submitClientName(clientName) {
    onAnswer({ clientName });
    setIsEditingClient(false);
  }

  if (openQuestion) {
    return (
      <QuestionStep
        key={openQuestion.label}
        file={file}
        question={openQuestion}
        onEditColumns={onEditColumns}
        onAnswer={onAnswer}
        onBack={onBack}
      />
    );
  }
  if (!plan) {
    return (
      <StepScreen title="Review" file={file} onBack={onBack}>
        <Notice message={errorMessage} />
        {!errorMessage && (
          <EmptyState
            icon="document-text"
            title={`Reading ${formatter.formatCount(file.table.rows.length, 'row')}`}
            message="Nothing is saved until you confirm."
          >
            <Progress
              label={parsedFile ? 'Finding what is new' : 'Checking the rows'}
              fraction={progress ?? 0}
            />
          </EmptyState>
        )}
      </StepScreen>
    );
  }
  if (isEditingClient || (plan.questions.clientlessRowCount > 0 && !answers.clientName)) {
    return (
      <ClientStep
        file={file}
        plan={plan}
        clientName={answers.clientName}
        onSubmit={submitClientName}
        hasClientColumn={'client' in columns}
        onEditColumns={onEditColumns}
        onBack={isEditingClient ? () => setIsEditingClient(false) : onBack}
      />
    );
  }
  return (
    <ReviewStep
      file={file}
      parsedFile={parsedFile}
      plan={plan}
      planProgress={progress}
      columns={columns}
      answers={answers}
      onAnswer={onAnswer}
      onEditClient={() => setIsEditingClient(true)}
      onBack={onBack}
      onEditColumns={onEditColumns}
      onImported={onImported}
      onClose={onClose}
    />
  );
}
