import { useState } from 'react';

import Notice from 'component/card/Notice';
import useAsyncAction from 'hooks/useAsyncAction';
import { yieldToEventLoop } from 'utils/batches';

import Button from './Button';
import ButtonRow from './ButtonRow';

// The share sheet does not report what happened, so 'unknown' must not claim that anything was sent.
const NOTICE_BY_OUTCOME = {
  completed: { tone: 'success', message: 'Done. The file is where you chose to put it.' },
  cancelled: { tone: 'info', message: 'Canceled. No file was kept.' },
  unknown: {
    tone: 'info',
    message: 'Sharing closed. If you chose an app, look for the file there.',
  },
};

/**
 * Share and Save buttons, under the result of the last attempt. `onExport(destination)` resolves
 * to the outcome. That is hidden once `contentKey` changes, because it was for another file.
 */
export default function ExportButtons({ contentKey, isDisabled = false, onExport }) {
  const [attempt, setAttempt] = useState({});
  const [outcome, setOutcome] = useState(null);
  const [exportFile, { isRunning, errorMessage }] = useAsyncAction(async (destination) => {
    setAttempt({ destination, contentKey });
    setOutcome(null);
    // Lets the spinner appear before a large file is built.
    await yieldToEventLoop();
    setOutcome(await onExport(destination));
  });

  const isCurrentFile = attempt.contentKey === contentKey;
  const getButtonProps = (destination) => ({
    isBusy: isRunning && attempt.destination === destination,
    isDisabled: isDisabled || (isRunning && attempt.destination !== destination),
    onPress: () => exportFile(destination),
  });

  return (
    <>
      <Notice message={errorMessage} {...(isCurrentFile && NOTICE_BY_OUTCOME[outcome])} />
      <ButtonRow>
        <Button label="Save to folder" variant="tonal" {...getButtonProps('directory')} />
        <Button label="Share" icon="share-outline" {...getButtonProps('share')} />
      </ButtonRow>
    </>
  );
}
