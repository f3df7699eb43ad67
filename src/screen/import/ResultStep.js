import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import Button from 'component/button/Button';
import Notice from 'component/card/Notice';
import IconTile from 'component/icon/IconTile';
import EmptyState from 'component/layout/EmptyState';
import Progress from 'component/layout/Progress';
import StepScreen from 'component/layout/StepScreen';
import Row from 'component/row/Row';
import RowGroup from 'component/row/RowGroup';
import { ROUTES } from 'constants/routes';
import { useFeedback } from 'context/FeedbackContext';
import { useFormatter } from 'context/FormatterContext';
import { undoImport } from 'domain/import/commands';
import { summarizeEntries } from 'domain/import/plan';
import useAnnouncement from 'hooks/useAnnouncement';
import useAsyncAction from 'hooks/useAsyncAction';
import useCommand from 'hooks/useCommand';
import useData from 'hooks/useData';
import useProgress from 'hooks/useProgress';
import { joinDetails } from 'utils/text';

const UNDO_CONFIRMATION = {
  title: 'Undo the import?',
  message: 'The imported entries will be deleted, with any changes you have made to them.',
  confirmLabel: 'Delete entries',
  isDestructive: true,
};

/** Reports the stored Change of an import, and offers to classify its entries or undo it. */
export default function ResultStep({ file, change, onUndone }) {
  const navigation = useNavigation();
  const { activityLog } = useData();
  const { askConfirmation, showMessage } = useFeedback();
  const { formatEntryCount, formatHours, formatRange } = useFormatter();
  const runCommand = useCommand();
  const [importedLog] = useState(activityLog);
  const [undoProgress, setUndoProgress] = useProgress();

  const activities = change.activities.add;
  const { range, durationSec, unclassifiedCount, unpricedCount } = useMemo(
    () => ({
      ...summarizeEntries(activities),
      unclassifiedCount: activities.filter(({ workClass }) => workClass === null).length,
      unpricedCount: activities.filter(({ rateApplied }) => rateApplied === 0).length,
    }),
    [activities],
  );
  const title = `Imported ${formatEntryCount(activities.length)}`;
  useAnnouncement(title);

  const [revertImport, { isRunning, errorMessage }] = useAsyncAction(async () => {
    setUndoProgress(null);
    if (activityLog !== importedLog && !(await askConfirmation(UNDO_CONFIRMATION))) return;
    await runCommand(undoImport, change, setUndoProgress);
    showMessage('Import undone');
    onUndone();
  });

  function renderFooter() {
    if (isRunning && undoProgress !== null) {
      return <Progress label="Undoing the import" fraction={undoProgress} />;
    }
    if (unclassifiedCount === 0) return <Button label="Done" onPress={navigation.popToTop} />;
    return (
      <Button
        label={`Classify ${formatEntryCount(unclassifiedCount)}`}
        onPress={() => navigation.navigate(ROUTES.classify, { createdAt: activities[0].createdAt })}
      />
    );
  }

  return (
    <StepScreen title="Import" file={file} footer={renderFooter()}>
      <EmptyState
        icon="checkmark-circle"
        tone="success"
        title={title}
        message={joinDetails(
          formatHours(durationSec),
          range && formatRange(range, { shouldShowYear: true }),
        )}
      >
        <Notice message={errorMessage} />
        <Button
          label="Undo import"
          icon="arrow-undo"
          variant="tonal"
          isBusy={isRunning}
          onPress={revertImport}
        />
      </EmptyState>
      <RowGroup>
        {unpricedCount > 0 && (
          <Row
            leading={<IconTile icon="pricetag" tone="warning" />}
            title="Set your clients’ rates"
            subtitle={`${formatEntryCount(unpricedCount)} came without a rate`}
            onPress={() => navigation.navigate(ROUTES.clients)}
          />
        )}
        <Row
          leading={<IconTile icon="list" tone="info" />}
          title="See the entries"
          subtitle="The Work list for the imported period"
          onPress={() => navigation.navigate(ROUTES.activityList, { filter: { range } })}
        />
        <Row
          leading={<IconTile icon="stats-chart" />}
          title="See the report"
          subtitle="Totals for the imported period"
          onPress={() => navigation.navigate(ROUTES.reports, { range })}
        />
      </RowGroup>
    </StepScreen>
  );
}
