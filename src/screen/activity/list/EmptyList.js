import { ScrollView } from 'react-native';

import Button from 'component/button/Button';
import EmptyState from 'component/layout/EmptyState';
import ScreenContent from 'component/layout/ScreenContent';

/** Stands in for the list when there is no work at all or, if `isFiltered`, none that matches. */
export default function EmptyList({ isFiltered, onAddWork, onClearFilters }) {
  return (
    <ScrollView>
      <ScreenContent>
        {isFiltered ? (
          <EmptyState
            icon="funnel-outline"
            title="No entries match"
            message="Remove a filter, or clear them all."
          >
            <Button label="Clear filters" variant="tonal" onPress={onClearFilters} />
          </EmptyState>
        ) : (
          <EmptyState
            icon="time-outline"
            title="No work recorded yet"
            message="Everything you record is listed here by day."
          >
            <Button label="Add work" onPress={onAddWork} />
          </EmptyState>
        )}
      </ScreenContent>
    </ScrollView>
  );
}
