import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import FilterChip from 'component/input/FilterChip';
import { CATEGORY_BY_VALUE } from 'constants/categories';
import { SPACING } from 'constants/tokens';
import { useFormatter } from 'context/FormatterContext';
import { getAssignmentNames } from 'domain/assignment';
import { getProjectName } from 'domain/projects';
import useData from 'hooks/useData';

import { findClassChoice } from './classChoices';
import FilterDialog from './FilterDialog';

/** The five filters of the list. Those in use come first, so none applies out of sight. */
export default function FilterBar({ filter, onChange }) {
  const data = useData();
  const { formatRange } = useFormatter();
  const [openField, setOpenField] = useState(null);

  const chips = [
    { field: 'range', label: 'Dates', describeValue: formatRange },
    {
      field: 'clientId',
      label: 'Client',
      describeValue: (clientId) => getAssignmentNames(data, { clientId }).clientName,
    },
    {
      field: 'projectId',
      label: 'Project',
      describeValue: (projectId) => getProjectName(data.projects, projectId),
    },
    {
      field: 'workClasses',
      label: 'Class',
      describeValue: (workClasses) => findClassChoice(workClasses).label,
    },
    {
      field: 'category',
      label: 'Category',
      describeValue: (category) => CATEGORY_BY_VALUE.get(category).label,
    },
  ];
  const isActive = ({ field }) => filter[field] !== undefined;
  const activeChips = chips.filter(isActive);

  return (
    <>
      <ScrollView
        // Remounting scrolls back to the chip that has just moved to the front.
        key={activeChips.length}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        {[...activeChips, ...chips.filter((chip) => !isActive(chip))].map((chip) => (
          <FilterChip
            key={chip.field}
            label={chip.label}
            valueText={isActive(chip) ? chip.describeValue(filter[chip.field]) : null}
            onPress={() => setOpenField(chip.field)}
            onClear={() => onChange({ ...filter, [chip.field]: undefined })}
          />
        ))}
      </ScrollView>
      {openField && (
        <FilterDialog
          field={openField}
          filter={filter}
          onChange={(fields) => onChange({ ...filter, ...fields })}
          onDismiss={() => setOpenField(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
