import { useCallback, useState } from 'react';

import { countActivities, flattenDays } from 'domain/activityLog';

/** Selects among the activities of `days`. `selectedIds` is null while the user is not selecting. */
export default function useSelection(days) {
  const [selectedIds, setSelectedIds] = useState(null);

  const toggleActivity = useCallback(({ id }) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (nextIds.has(id)) nextIds.delete(id);
      else nextIds.add(id);
      return nextIds;
    });
  }, []);

  return {
    selectedIds,
    isActive: selectedIds !== null,
    isAllSelected: selectedIds?.size === countActivities(days),
    toggleActivity,
    selectAll: () => setSelectedIds(new Set(flattenDays(days).map(({ id }) => id))),
    selectNone: () => setSelectedIds(new Set()),
    stopSelecting: () => setSelectedIds(null),
    listSelectedActivities: () => flattenDays(days).filter(({ id }) => selectedIds.has(id)),
  };
}
