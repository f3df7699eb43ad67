import Grid from 'component/layout/Grid';
import Section from 'component/layout/Section';
import { CATEGORIES } from 'constants/categories';
import useLayout from 'hooks/useLayout';

import OptionTile from './OptionTile';

/** Picks one of the eight categories. */
export default function CategoryField({ value, onChange }) {
  const { textWidth } = useLayout();
  return (
    <Section title="Category" isMinor>
      <Grid columnCount={textWidth >= 310 ? 4 : 2} role="radiogroup" aria-label="Category">
        {CATEGORIES.map((category) => (
          <OptionTile
            key={category.value}
            label={category.label}
            icon={`${category.icon}-outline`}
            isSelected={category.value === value}
            onPress={() => onChange(category.value)}
          />
        ))}
      </Grid>
    </Section>
  );
}
