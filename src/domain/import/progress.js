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
