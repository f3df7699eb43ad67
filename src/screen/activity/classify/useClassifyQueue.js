import { useRef, useState } from 'react';

import { DOUBLE_TAP_MS } from 'constants/tokens';
import { useServices } from 'context/ServicesContext';
import {
  listAwaitingActivities,
  reclassifyActivities,
  revertWorkClasses,
} from 'domain/classification';
import useCommand from 'hooks/useCommand';
import useData from 'hooks/useData';
import useSnackbarAction from 'hooks/useSnackbarAction';

/**
 * Steps through the activities that awaited classification when the screen opened. `answers` holds
 * the class given to each one so far, or null where it was skipped.
 */
export default function useClassifyQueue() {
  const { activityLog } = useData();
  const { haptics } = useServices();
  const runCommand = useCommand();
  const [activities] = useState(() => listAwaitingActivities(activityLog));
  const [answers, setAnswers] = useState([]);
  const lastAnswerMsRef = useRef(0);
  const activity = activities[answers.length];

  const classifyActivity = useSnackbarAction(async (workClass) => {
    // The second tap of a double tap would classify the next activity unseen.
    if (Math.abs(Date.now() - lastAnswerMsRef.current) < DOUBLE_TAP_MS) return;
    lastAnswerMsRef.current = Date.now();
    await runCommand(reclassifyActivities, { activities: [activity], workClass });
    haptics.playFeedback('impact');
    setAnswers([...answers, workClass]);
  });

  const undoAnswer = useSnackbarAction(async () => {
    await runCommand(revertWorkClasses, { activities: [activities[answers.length - 1]] });
    setAnswers(answers.slice(0, -1));
  });

  return {
    activity,
    activityCount: activities.length,
    answers,
    classifyActivity,
    skipActivity: () => setAnswers([...answers, null]),
    undoAnswer,
  };
}
