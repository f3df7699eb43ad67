import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import DamagedDataDialog from 'component/dialog/DamagedDataDialog';
import Section from 'component/layout/Section';
import RowGroup from 'component/row/RowGroup';
import SettingRow from 'component/row/SettingRow';
import { ROUTES } from 'constants/routes';
import { useDatabase } from 'context/DatabaseContext';
import useLastBackup from 'screen/backup/useLastBackup';

import DeleteAllDialog from './DeleteAllDialog';

/** The ways to bring data in, take it out and delete it. */
export default function DataSettings() {
  const { navigate } = useNavigation();
  const { hasDamagedText } = useDatabase();
  const { dateText, statusText } = useLastBackup();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <Section title="Your data stays on this phone" isMinor>
      <RowGroup>
        <SettingRow
          icon="save"
          tone="warning"
          title="Back up and restore"
          value={dateText ?? 'Never'}
          aria-label={`Back up and restore. ${statusText}`}
          onPress={() => navigate(ROUTES.backup)}
        />
        <SettingRow
          icon="download"
          tone="warning"
          title="Import from another tracker"
          onPress={() => navigate(ROUTES.import)}
        />
        {hasDamagedText && (
          <SettingRow
            icon="bandage"
            tone="warning"
            title="Export damaged data"
            onPress={() => setOpenDialog('damagedData')}
          />
        )}
        <SettingRow
          icon="trash"
          tone="danger"
          title="Delete all data"
          onPress={() => setOpenDialog('deleteAll')}
        />
      </RowGroup>
      {openDialog === 'damagedData' && <DamagedDataDialog onDismiss={closeDialog} />}
      {openDialog === 'deleteAll' && (
        <DeleteAllDialog
          title="Delete all data?"
          message="Every entry, client, project, audit and setting in Offscope is deleted from this phone. This cannot be undone."
          onDismiss={closeDialog}
        />
      )}
    </Section>
  );
}
