import { useServices } from 'context/ServicesContext';
import { exportPdfFile, exportTextFile } from 'services/files/exportFile';

/** Returns exportTextFile and exportPdfFile, bound to the services. */
export default function useFileExport() {
  const services = useServices();
  return {
    exportText: (file) => exportTextFile(services, file),
    exportPdf: (file) => exportPdfFile(services, file),
  };
}
