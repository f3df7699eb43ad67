import { useFormatter } from 'context/FormatterContext';

import NumberField from './NumberField';

const DESCRIPTION_BY_SOURCE = {
  project: 'from the project',
  client: 'from the client',
  default: 'your default rate',
  saved: 'saved with this entry',
};

/** An optional hourly rate. Its hint names `inheritedRate`, `{ rate, source }`, which blank means. */
export default function RateField({ label = 'Hourly rate', inheritedRate, ...fieldProps }) {
  const { formatRate } = useFormatter();
  const { rate, source } = inheritedRate;
  const hint =
    source === 'default' && rate === 0
      ? 'Leave empty to use your default rate, once you set one.'
      : `Leave empty for ${formatRate(rate)}, ${DESCRIPTION_BY_SOURCE[source]}.`;

  return <NumberField label={label} placeholder="Optional" hint={hint} {...fieldProps} />;
}
