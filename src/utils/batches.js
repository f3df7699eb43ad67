const BATCH_SIZE = 500;

/** Resolves after pending touches and renders have had a turn. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Visits every item, yielding between batches so that long work leaves the screen responsive.
 * @param {T[]} items
 * @param {(item: T, index: number) => void} visitItem
 * @param {(fraction: number) => void} [onProgress] Called after each batch with a value up to 1.
 * @template T
 */
export async function forEachInBatches(items, visitItem, onProgress) {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) await yieldToEventLoop();
    const endIndex = Math.min(startIndex + BATCH_SIZE, items.length);
    for (let index = startIndex; index < endIndex; index += 1) visitItem(items[index], index);
    onProgress?.(endIndex / items.length);
  }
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
