import { WORK_CLASS_BY_VALUE } from 'constants/workClasses';

import Badge from './Badge';

/** An activity's class. The chip of an unclassified activity is outlined. */
export default function ClassChip({ workClass }) {
  const { key, shortLabel } = WORK_CLASS_BY_VALUE.get(workClass);
  return <Badge label={shortLabel} tone={key} isOutlined={workClass === null} />;
}
