import Grid from 'component/layout/Grid';
import { WORK_CLASSES } from 'constants/workClasses';
import { useServices } from 'context/ServicesContext';
import useLayout from 'hooks/useLayout';

import OptionTile from './OptionTile';

/** Picks one of the six classes. Pressing the chosen one again clears the choice. */
export default function ClassGrid({ label, value, onChange }) {
  const { haptics } = useServices();
  const { textWidth } = useLayout();

  function toggleClass(workClass) {
    haptics.playFeedback('impact');
    onChange(workClass === value ? null : workClass);
  }

  return (
    <Grid columnCount={textWidth >= 270 ? 2 : 1} role="radiogroup" aria-label={label}>
      {WORK_CLASSES.map((workClass) => (
        <OptionTile
          key={workClass.key}
          label={workClass.label}
          icon={workClass.icon}
          tone={workClass.key}
          isInline
          isSelected={workClass.value === value}
          onPress={() => toggleClass(workClass.value)}
        />
      ))}
    </Grid>
  );
}
