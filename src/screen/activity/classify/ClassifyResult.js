import { useNavigation } from '@react-navigation/native';

import Button from 'component/button/Button';
import ButtonRow from 'component/button/ButtonRow';
import EmptyState from 'component/layout/EmptyState';
import Screen from 'component/layout/Screen';
import { AWAITING_CLASSES } from 'constants/workClasses';
import { useFormatter } from 'context/FormatterContext';

/** The end of the queue. `answers` are those of useClassifyQueue. */
export default function ClassifyResult({ answers, onUndo }) {
  const navigation = useNavigation();
  const { formatEntryCount } = useFormatter();
  const awaitingCount = answers
    .filter(({ workClass }) => AWAITING_CLASSES.includes(workClass))
    .flatMap(({ activities }) => activities).length;

  return (
    <Screen title="Classify">
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title={awaitingCount === 0 ? 'All classified' : 'That is all for now'}
        message={
          awaitingCount === 0
            ? 'Your figures are up to date.'
            : `Home keeps ${formatEntryCount(awaitingCount)} that you skipped or left awaiting approval.`
        }
      >
        <ButtonRow>
          {answers.length > 0 && <Button label="Undo" variant="tonal" onPress={onUndo} />}
          <Button label="Done" onPress={navigation.goBack} />
        </ButtonRow>
      </EmptyState>
    </Screen>
  );
}
