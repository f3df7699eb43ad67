import { useState } from 'react';

import Notice from 'component/card/Notice';
import Screen from 'component/layout/Screen';
import useData from 'hooks/useData';

import BackupCard from './BackupCard';
import RestoreCard from './RestoreCard';
import RestorePreview from './RestorePreview';
import RestoreResult from './RestoreResult';

/** Makes and restores backups. The steps share one route, as a backup is too large for params. */
export default function BackupScreen() {
  const { clients, activityLog } = useData();
  const [file, setFile] = useState(null);
  const [isRestored, setIsRestored] = useState(false);
  const hasData = clients.length > 0 || activityLog.days.length > 0;

  if (isRestored) return <RestoreResult file={file} />;
  if (file) {
    return (
      <RestorePreview
        file={file}
        onBack={() => setFile(null)}
        onRestored={() => setIsRestored(true)}
      />
    );
  }
  return (
    <Screen title="Back up and restore">
      {hasData && <BackupCard />}
      <RestoreCard isMainAction={!hasData} onFileChecked={setFile} />
      {!hasData && (
        <Notice tone="neutral" message="You can back up here once you have a client or an entry." />
      )}
    </Screen>
  );
}
