import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { LockCoverContext } from 'context/LockCoverContext';

/**
 * Has the screen reader speak `text` whenever it changes. iOS has no live regions to do that. Behind
 * the lock it waits until the app is unlocked.
 */
export default function useAnnouncement(text) {
  const isCovered = use(LockCoverContext);
  useEffect(() => {
    if (text && !isCovered) AccessibilityInfo.announceForAccessibility(text);
  }, [text, isCovered]);
}
