import { useState } from 'react';

import Button from 'component/button/Button';
import StepScreen from 'component/layout/StepScreen';

import QuestionOptions from './QuestionOptions';

/** Asks one Question that has no default answer. */
export default function QuestionStep({ file, question, onAnswer, onEditColumns, onBack }) {
  const [value, setValue] = useState(undefined);

  const footer = (
    <Button
      label="Continue"
      isDisabled={value === undefined}
      onPress={() => onAnswer(question.buildAnswers(value))}
    />
  );

  return (
    <StepScreen title="Import" file={file} footer={footer} onBack={onBack}>
      <QuestionOptions {...question} value={value} onChange={setValue} />
      <Button label="Check the columns" variant="text" onPress={onEditColumns} />
    </StepScreen>
  );
}
