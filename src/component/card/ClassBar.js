import { WORK_CLASSES } from 'constants/workClasses';

import SegmentedBar from './SegmentedBar';

/** Shows each class's share of the time in `totals`. */
export default function ClassBar({ totals }) {
  const segments = WORK_CLASSES.map(({ key }) => ({ key, amount: totals[key].durationSec }));
  return <SegmentedBar segments={segments} />;
}
