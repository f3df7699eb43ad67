import { useMemo, useRef, useState } from 'react';

import { DOUBLE_TAP_MS } from 'constants/tokens';
import { useServices } from 'context/ServicesContext';
import {
  listAwaitingActivities,
  listSimilarActivities,
  reclassifyActivities,
  revertWorkClasses,
} from 'domain/classification';
import useCommand from 'hooks/useCommand';
import useData from 'hooks/useData';
import useSnackbarAction from 'hooks/useSnackbarAction';

/**
 * Steps through the activities that awaited classification when the screen opened.
 * @param {string} [createdAt] Limits the queue to the activities of one import.
 * @returns {object} `answers` holds `{ activities, workClass }` for each step so far, with a null
 *   class for a skip. `classifyActivities` must be given the current activity first.
 */
export default function useClassifyQueue(createdAt) {
  const { activityLog } = useData();
  const { haptics } = useServices();
  const runCommand = useCommand();
  const [queue, setQueue] = useState(() =>
    listAwaitingActivities(activityLog).filter(
      (activity) => !createdAt || activity.createdAt === createdAt,
    ),
  );
  const [answers, setAnswers] = useState([]);
  const lastAnswerMsRef = useRef(0);
  const similarActivities = useMemo(() => listSimilarActivities(queue), [queue]);

  function addAnswer(activities, workClass) {
    const answered = new Set(activities);
    setQueue((current) => current.filter((activity) => !answered.has(activity)));
    setAnswers([...answers, { activities, workClass }]);
  }

  const classifyActivities = useSnackbarAction(async (activities, workClass) => {
    // The second tap of a double tap would classify the next activity unseen.
    if (Math.abs(Date.now() - lastAnswerMsRef.current) < DOUBLE_TAP_MS) return;
    lastAnswerMsRef.current = Date.now();
    await runCommand(reclassifyActivities, { activities, workClass });
    haptics.playFeedback('impact');
    addAnswer(activities, workClass);
  });

  const undoAnswer = useSnackbarAction(async () => {
    const { activities } = answers.at(-1);
    await runCommand(revertWorkClasses, { activities });
    setQueue([...activities, ...queue]);
    setAnswers(answers.slice(0, -1));
  });

  return {
    queue,
    similarActivities,
    answers,
    classifyActivities,
    skipActivity: () => addAnswer([queue[0]], null),
    undoAnswer,
  };
}
