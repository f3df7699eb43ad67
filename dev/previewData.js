import { loadSampleData } from './sampleData';
import { createLocalStore, createMemoryStore } from './services/store';

/**
 * Opens the store that the URL asks for.
 * - `?records=N` generates N entries in memory, because they can exceed the localStorage quota.
 * - `?sample` or `?sample=VARIANT` replaces the contents of localStorage with sample data.
 */
export async function openPreviewStore() {
  const url = new URL(window.location.href);
  const variant = url.searchParams.get('sample') || undefined;

  if (url.searchParams.has('records')) {
    const memoryStore = createMemoryStore();
    const recordCount = Number(url.searchParams.get('records'));
    const start = performance.now();
    await loadSampleData(memoryStore, { variant, recordCount });
    performance.measure('generate-records', { start });
    return memoryStore;
  }

  const localStore = createLocalStore();
  if (url.searchParams.has('sample')) {
    localStorage.clear();
    await loadSampleData(localStore, { variant });
    // Without the parameter, a reload keeps edits instead of seeding again.
    url.searchParams.delete('sample');
    window.history.replaceState(null, '', url);
  }
  return localStore;
}

/** Restarts the preview with sample data. */
export function restartWithSampleData() {
  window.location.replace('?sample');
}

/** Restarts the preview with an empty store. */
export function resetPreview() {
  localStorage.clear();
  window.location.replace(window.location.pathname);
}
