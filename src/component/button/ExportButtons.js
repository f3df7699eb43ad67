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
 * to the outcome. A new `key` clears the result.
 */
export default function ExportButtons({ isDisabled = false, onExport }) {
  const [destination, setDestination] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const [exportFile, { isRunning, errorMessage }] = useAsyncAction(async (nextDestination) => {
    setDestination(nextDestination);
    setOutcome(null);
    // Lets the spinner appear before a large file is built.
    await yieldToEventLoop();
    setOutcome(await onExport(nextDestination));
  });

  const getButtonProps = (buttonDestination) => ({
    isBusy: isRunning && destination === buttonDestination,
    isDisabled: isDisabled || (isRunning && destination !== buttonDestination),
    onPress: () => exportFile(buttonDestination),
  });

  return (
    <>
      <Notice message={errorMessage} {...NOTICE_BY_OUTCOME[outcome]} />
      <ButtonRow>
        <Button label="Save to folder" variant="tonal" {...getButtonProps('directory')} />
        <Button label="Share" icon="share-outline" {...getButtonProps('share')} />
      </ButtonRow>
    </>
  );
}
