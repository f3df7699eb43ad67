import { tapButtons } from '../previewDriver';
import { addTimer, getEmptyDataset } from '../sceneDatasets';

const TIMER_CARD = /^\d+:\d\d:\d\d/;

export default [
  { name: 'timer', performSteps: (page) => tapButtons(page, 'Start timer') },
  {
    name: 'timer-no-clients',
    getDataset: getEmptyDataset,
    performSteps: (page) => tapButtons(page, 'Start timer', 'Start'),
  },
  {
    name: 'timer-add-client',
    getDataset: getEmptyDataset,
    performSteps: (page) => tapButtons(page, 'Start timer', /Add a client/),
  },
  {
    name: 'timer-client-picker',
    performSteps: (page) => tapButtons(page, 'Start timer', /^Client and project/),
  },
  {
    name: 'timer-running',
    getDataset: addTimer(),
    performSteps: (page) => tapButtons(page, TIMER_CARD),
  },
  {
    name: 'timer-note',
    getDataset: addTimer(),
    performSteps: (page) => tapButtons(page, TIMER_CARD, /^Note/),
  },
  {
    name: 'timer-discard',
    getDataset: addTimer(),
    performSteps: (page) => tapButtons(page, TIMER_CARD, 'Discard'),
  },
  {
    name: 'timer-clock-moved-back',
    getDataset: addTimer({ time: '15:00' }),
    performSteps: (page) => tapButtons(page, TIMER_CARD),
  },
];
