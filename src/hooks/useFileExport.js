import { useLock } from 'context/LockContext';
import { useServices } from 'context/ServicesContext';
import { exportPdfFile, exportTextFile } from 'services/files/exportFile';

/** Returns exportTextFile and exportPdfFile, bound to the services and the lock's grace period. */
export default function useFileExport() {
  const services = useServices();
  const { runSystemSheet } = useLock();
  return {
    exportText: (file) => runSystemSheet(() => exportTextFile(services, file)),
    exportPdf: (file) => runSystemSheet(() => exportPdfFile(services, file)),
  };
}
