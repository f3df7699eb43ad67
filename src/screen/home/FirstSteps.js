import { useNavigation } from '@react-navigation/native';

import Button from 'component/button/Button';
import ButtonRow from 'component/button/ButtonRow';
import EmptyState from 'component/layout/EmptyState';
import RowGroup from 'component/row/RowGroup';
import SettingRow from 'component/row/SettingRow';
import { ROUTES } from 'constants/routes';

/** Home's empty state: start afresh, or bring existing work along. */
export default function FirstSteps() {
  const { navigate } = useNavigation();
  return (
    <>
      <EmptyState
        icon="time-outline"
        title="No work recorded yet"
        message="Log the calls, revisions and quick favors, and see what they cost you."
      >
        <ButtonRow>
          <Button label="Add client" variant="tonal" onPress={() => navigate(ROUTES.clientEdit)} />
          <Button label="Add work" variant="tonal" onPress={() => navigate(ROUTES.activityEdit)} />
        </ButtonRow>
      </EmptyState>
      <RowGroup>
        <SettingRow
          icon="download"
          tone="warning"
          title="Import from another tracker"
          onPress={() => navigate(ROUTES.import)}
        />
        <SettingRow
          icon="save"
          tone="warning"
          title="Restore a backup"
          onPress={() => navigate(ROUTES.backup)}
        />
      </RowGroup>
    </>
  );
}
