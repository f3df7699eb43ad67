import { useState } from 'react';

import Notice from 'component/card/Notice';
import ClassDialog from 'component/dialog/ClassDialog';
import OptionDialog from 'component/dialog/OptionDialog';
import Section from 'component/layout/Section';
import Row from 'component/row/Row';
import RowGroup from 'component/row/RowGroup';
import { UNCLASSIFIED, WORK_CLASS_BY_VALUE, WORK_CLASSES } from 'constants/workClasses';
import { useFormatter } from 'context/FormatterContext';
import useData from 'hooks/useData';

import {
  describeForeignCurrencies,
  listClassQuestions,
  listCurrencyQuestions,
  listFileQuestions,
} from './questionTexts';

const CLASS_CHOICES = [UNCLASSIFIED, ...WORK_CLASSES];

function getAnswerLabel({ options, value }) {
  if (!options) return WORK_CLASS_BY_VALUE.get(value).shortLabel;
  return options.find((option) => option.value === value)?.label;
}

/** The review's answers, each of which can be changed. */
export default function ChoicesSection({
  file,
  parsedFile,
  plan,
  columns,
  answers,
  onAnswer,
  onEditClient,
  onEditColumns,
}) {
  const { settings } = useData();
  const formatter = useFormatter();
  const [editedQuestion, setEditedQuestion] = useState(null);

  const { clientlessRowCount } = plan.questions;
  const questions = [
    ...listCurrencyQuestions(plan.questions, answers, formatter),
    ...listClassQuestions(plan.questions, answers, formatter),
    ...listFileQuestions(parsedFile, answers, formatter),
  ];

  function renderDialog({ title, message, options, value, buildAnswers }) {
    const dialogProps = {
      title,
      message,
      selectedValue: value,
      onSelect: (selectedValue) => onAnswer(buildAnswers(selectedValue)),
      onDismiss: () => setEditedQuestion(null),
    };
    if (!options) return <ClassDialog choices={CLASS_CHOICES} {...dialogProps} />;
    return <OptionDialog options={options} {...dialogProps} />;
  }

  return (
    <Section title="How to import it" isMinor>
      <Notice
        tone="warning"
        message={describeForeignCurrencies(plan.questions, settings.currency)}
      />
      <RowGroup>
        {questions.map((question) => (
          <Row
            key={question.label}
            title={question.label}
            subtitle={question.detail}
            value={getAnswerLabel(question)}
            onPress={() => setEditedQuestion(question)}
          />
        ))}
        {clientlessRowCount > 0 && (
          <Row
            title="Rows with no client"
            subtitle={formatter.formatCount(clientlessRowCount, 'row')}
            value={answers.clientName}
            onPress={onEditClient}
          />
        )}
        <Row
          title="Columns"
          value={`${Object.keys(columns).length} of ${file.table.headers.length} used`}
          onPress={onEditColumns}
        />
      </RowGroup>
      {editedQuestion && renderDialog(editedQuestion)}
    </Section>
  );
}
