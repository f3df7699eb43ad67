import { useState } from 'react';

import RadioRow from 'component/row/RadioRow';
import { normalizeName } from 'utils/names';

import ListDialog from './ListDialog';

/**
 * Picks one of `options`, each `{ value, label, description?, leading? }`. Choosing calls
 * `onSelect(value)` and then `onDismiss`. A long list gets a search field.
 */
export default function OptionDialog({
  options,
  selectedValue,
  onSelect,
  onDismiss,
  ...dialogProps
}) {
  const [query, setQuery] = useState('');
  const matches = options.filter(({ label, description = '' }) =>
    normalizeName(`${label} ${description}`).includes(normalizeName(query)),
  );

  function selectOption(option) {
    onSelect(option.value);
    onDismiss();
  }

  return (
    <ListDialog
      items={matches}
      totalCount={options.length}
      getKey={(option) => JSON.stringify([option.value])}
      renderItem={(option) => (
        <RadioRow
          leading={option.leading}
          title={option.label}
          subtitle={option.description}
          isSelected={option.value === selectedValue}
          onPress={() => selectOption(option)}
        />
      )}
      onQueryChange={setQuery}
      onDismiss={onDismiss}
      {...dialogProps}
    />
  );
}
