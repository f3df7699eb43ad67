/**
 * Creates a `share` service. Like the device's, it resolves 'unknown' by default.
 * @param files The fake `files` service that holds the shared files.
 */
export function createFakeShare(files) {
  const sharedFiles = [];
  const outcomeQueue = [];
  let isSheetOpen = false;

  return {
    async shareFile({ uri, name, mimeType }) {
      if (isSheetOpen) throw new Error('Another share request is being processed now');
      const content = files.getContent(uri);
      const getOutcome = outcomeQueue.shift() ?? (() => 'unknown');
      isSheetOpen = true;
      try {
        const outcome = await getOutcome();
        if (outcome !== 'cancelled') sharedFiles.push({ name, mimeType, content });
        return outcome;
      } finally {
        isSheetOpen = false;
      }
    },

    /** `{ name, mimeType, content }` of each file whose share was not cancelled and did not fail. */
    sharedFiles,
    completeNextShare: () => outcomeQueue.push(() => 'completed'),
    cancelNextShare: () => outcomeQueue.push(() => 'cancelled'),
    failNextShare: () => outcomeQueue.push(() => Promise.reject(new Error('Failed to share'))),
    /** Keeps the next sheet open until the returned function is called with an outcome. */
    deferNextShare() {
      let resolveOutcome;
      const outcomePromise = new Promise((resolve) => {
        resolveOutcome = resolve;
      });
      outcomeQueue.push(() => outcomePromise);
      return (outcome = 'unknown') => resolveOutcome(outcome);
    },
  };
}
