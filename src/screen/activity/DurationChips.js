import OptionTile from 'component/input/OptionTile';
import Grid from 'component/layout/Grid';
import useLayout from 'hooks/useLayout';
import { formatDuration } from 'utils/duration';

/** Sets a duration in one tap. `value` and `onChange` carry seconds. */
export default function DurationChips({ presetMinutes, value, onChange }) {
  const { textWidth } = useLayout();
  return (
    <Grid columnCount={textWidth >= 310 ? 5 : 3} role="radiogroup" aria-label="Common durations">
      {presetMinutes.map((minutes) => (
        <OptionTile
          key={minutes}
          label={formatDuration(minutes * 60)}
          isSelected={value === minutes * 60}
          onPress={() => onChange(minutes * 60)}
        />
      ))}
    </Grid>
  );
}
