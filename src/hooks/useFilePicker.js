import { useServices } from 'context/ServicesContext';
import { pickTextFile } from 'services/files/pickTextFile';

/** Returns pickTextFile, bound to the files service. */
export default function useFilePicker() {
  const { files } = useServices();
  return (options) => pickTextFile(files, options);
}
