import OptionTile from 'component/input/OptionTile';
import Grid from 'component/layout/Grid';
import useLayout from 'hooks/useLayout';
import { formatDuration } from 'utils/duration';

/** Sets a duration in one tap. `value` and `onChange` carry seconds. */
export default function DurationChips({ presetMinutes, value, onChange }) {
  const { textWidth } = useLayout();
  if (presetMinutes.length === 0) return null;
  const columnCount = Math.min(presetMinutes.length, textWidth >= 310 ? 5 : 3);

  return (
    <Grid columnCount={columnCount} role="radiogroup" aria-label="Common durations">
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
