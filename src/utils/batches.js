const DEFAULT_BATCH_SIZE = 500;

/** Resolves after pending touches and renders have had a turn. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Visits items a batch at a time, yielding in between so that long work leaves the screen responsive.
 * @param {T[]} items
 * @param {(batch: T[], startIndex: number) => void} visitBatch
 * @param {{ batchSize?: number, onProgress?: (fraction: number) => void }} options `onProgress` is
 *   called after each batch with a value up to 1.
 * @template T
 */
export async function forEachBatch(items, visitBatch, options) {
  const { batchSize = DEFAULT_BATCH_SIZE, onProgress } = options;
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    if (startIndex > 0) await yieldToEventLoop();
    const batch = items.slice(startIndex, startIndex + batchSize);
    visitBatch(batch, startIndex);
    onProgress?.((startIndex + batch.length) / items.length);
  }
}

/** Like forEachBatch, but calls `visitItem(item, index)` for each item. */
export function forEachInBatches(items, visitItem, onProgress) {
  return forEachBatch(
    items,
    (batch, startIndex) => batch.forEach((item, index) => visitItem(item, startIndex + index)),
    { onProgress },
  );
}

/**
 * Divides one progress callback among consecutive stages of equal weight.
 * @param {((fraction: number) => void) | undefined} onProgress
 * @param {number} stageCount
 * @returns {((fraction: number) => void)[]} A callback for each stage.
 */
export function splitProgress(onProgress, stageCount) {
  return Array.from(
    { length: stageCount },
    (_, stageIndex) => (fraction) => onProgress?.((stageIndex + fraction) / stageCount),
  );
}
