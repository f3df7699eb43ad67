import { useState } from 'react';

import LinkButton from 'component/button/LinkButton';
import FormDialog from 'component/dialog/FormDialog';
import IconTile from 'component/icon/IconTile';
import NameField from 'component/input/NameField';
import Row from 'component/row/Row';
import RowGroup from 'component/row/RowGroup';
import { isClientNameTaken, saveClient } from 'domain/clients';
import useCommand from 'hooks/useCommand';
import useData from 'hooks/useData';
import useSnackbarAction from 'hooks/useSnackbarAction';

/** Unarchives a client, asking for a new name if its own has since been taken. */
export default function ArchivedBanner({ client }) {
  const { clients } = useData();
  const runCommand = useCommand();
  const [isRenaming, setIsRenaming] = useState(false);
  const saveUnarchived = (fields) =>
    runCommand(saveClient, { ...fields, id: client.id, archived: false });

  const unarchiveClient = useSnackbarAction(async () => {
    if (isClientNameTaken(clients, client)) setIsRenaming(true);
    else await saveUnarchived();
  });

  return (
    <>
      <RowGroup>
        <Row
          leading={<IconTile icon="archive" tone="neutral" />}
          title="Archived"
          subtitle="Not offered for new work"
          trailing={<LinkButton label="Unarchive" onPress={unarchiveClient} />}
        />
      </RowGroup>
      {isRenaming && (
        <FormDialog
          title="Choose a new name"
          message="Another client has taken this name since you archived this one."
          initialValues={{ name: client.name }}
          submitLabel="Unarchive"
          renderFields={({ getFieldProps }) => <NameField autoFocus {...getFieldProps('name')} />}
          onSubmit={saveUnarchived}
          onDismiss={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
