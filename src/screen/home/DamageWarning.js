import { useState } from 'react';

import Button from 'component/button/Button';
import ButtonRow from 'component/button/ButtonRow';
import Card from 'component/card/Card';
import Notice from 'component/card/Notice';
import DamagedDataDialog from 'component/dialog/DamagedDataDialog';
import AppText from 'component/text/AppText';
import { useDatabase } from 'context/DatabaseContext';
import useSnackbarAction from 'hooks/useSnackbarAction';

/** Says that stored data was corrupt or lost, until the user dismisses it. */
export default function DamageWarning() {
  const { database, damagedKeys, hasDamagedText } = useDatabase();
  const [isExporting, setIsExporting] = useState(false);
  const dismissWarning = useSnackbarAction(database.acknowledgeDamage);
  if (damagedKeys.length === 0) return null;

  return (
    <Card>
      <Notice message="Some of your saved data is damaged and could not be read." />
      <AppText variant="caption" color="secondary">
        {hasDamagedText && 'The damaged text has been kept. '}
        Your figures may be incomplete. If you have a backup, restore it in Settings to bring back
        what is missing.
      </AppText>
      <ButtonRow>
        <Button label="Dismiss" variant="tonal" isSmall onPress={dismissWarning} />
        {hasDamagedText && (
          <Button label="Export it" variant="tonal" isSmall onPress={() => setIsExporting(true)} />
        )}
      </ButtonRow>
      {isExporting && <DamagedDataDialog onDismiss={() => setIsExporting(false)} />}
    </Card>
  );
}
