import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import useDiscardConfirmation from './useDiscardConfirmation';

/**
 * Asks before a screen with unsaved input is left by its back button, gesture or Android Back.
 * @param {boolean} hasUnsavedInput
 * @returns {(navigateAway?: () => void) => void} Leaves without asking; by default it goes back.
 */
export default function useLeaveGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isLeavingRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function leaveScreen(navigateAway = navigation.goBack) {
    isLeavingRef.current = true;
    navigateAway();
  };
}
