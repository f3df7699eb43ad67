import { useEffect, useState } from 'react';

import { DOUBLE_TAP_MS } from 'constants/tokens';

/** Returns true for as long after mounting as a tap could be the second half of a double tap. */
export default function useDoubleTapWindow() {
  const [isOpen, setIsOpen] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsOpen(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isOpen;
}
