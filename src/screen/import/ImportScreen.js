import { useState } from 'react';

import FileImport from './FileImport';
import FileStep from './FileStep';

/** Imports a CSV file. The steps share one route, as a parsed file is too large for route params. */
export default function ImportScreen() {
  const [file, setFile] = useState(null);

  if (!file) return <FileStep onFileParsed={setFile} />;
  return <FileImport file={file} onClose={() => setFile(null)} />;
}
