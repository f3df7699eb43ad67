import { useLock } from 'context/LockContext';
import { useServices } from 'context/ServicesContext';
import { exportPdfFile, exportTextFile } from 'services/files/exportFile';

/** Returns exportTextFile and exportPdfFile, bound to the services and the lock's grace period. */
export default function useFileExport() {
  const { files, print, share } = useServices();
  const { runSystemSheet } = useLock();
  const shareFile = (file) => runSystemSheet(() => share.shareFile(file));
  const saveToDirectory = (file) => runSystemSheet(() => files.saveToDirectory(file));
  const services = { print, files: { ...files, saveToDirectory }, share: { shareFile } };

  return {
    exportText: (file) => exportTextFile(services, file),
    exportPdf: (file) => exportPdfFile(services, file),
  };
}
