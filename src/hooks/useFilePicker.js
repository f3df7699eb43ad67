import { useLock } from 'context/LockContext';
import { useServices } from 'context/ServicesContext';
import { pickTextFile } from 'services/files/pickTextFile';

/** Returns pickTextFile, bound to the files service and the lock's grace period. */
export default function useFilePicker() {
  const { files } = useServices();
  const { runSystemSheet } = useLock();
  return (options) => runSystemSheet(() => pickTextFile(files, options));
}
