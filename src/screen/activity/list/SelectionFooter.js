import Button from 'component/button/Button';
import ButtonRow from 'component/button/ButtonRow';

/** The actions on a selection from useSelection. */
export default function SelectionFooter({ selection, onReclassify }) {
  const { selectedIds, isAllSelected, selectAll, selectNone, listSelectedActivities } = selection;
  return (
    <ButtonRow>
      <Button
        label={isAllSelected ? 'Select none' : 'Select all'}
        variant="tonal"
        onPress={isAllSelected ? selectNone : selectAll}
      />
      <Button
        label="Reclassify"
        isDisabled={selectedIds.size === 0}
        onPress={() => onReclassify(listSelectedActivities())}
      />
    </ButtonRow>
  );
}
