import Notice from 'component/card/Notice';
import { CATEGORY_BY_VALUE } from 'constants/categories';
import { useFormatter } from 'context/FormatterContext';
import { isValidDuration } from 'domain/activityLog';
import { getAssignmentNames } from 'domain/assignment';
import { findOverlaps, getWallClocks } from 'domain/timing';
import useData from 'hooks/useData';

/** Names the activity that the edited one overlaps, if any. */
export default function OverlapWarning({ activity }) {
  const data = useData();
  const { formatTime, formatNumber } = useFormatter();
  if (!isValidDuration(activity.durationSec)) return null;
  const [overlap, ...otherOverlaps] = findOverlaps(data.activityLog, activity);
  if (!overlap) return null;

  const { clientName } = getAssignmentNames(data, overlap);
  const category = CATEGORY_BY_VALUE.get(overlap.category).label;
  const { start, end } = getWallClocks(overlap);
  const times = `${formatTime(start.time)} – ${formatTime(end.time)}`;
  const others = otherOverlaps.length > 0 ? ` and ${formatNumber(otherOverlaps.length)} more` : '';
  return (
    <Notice
      tone="warning"
      message={`Overlaps ${clientName} (${category}, ${times})${others}. Each counts in full.`}
    />
  );
}
