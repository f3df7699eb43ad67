import CurrencyField from 'component/input/CurrencyField';
import NumberField from 'component/input/NumberField';
import { useFormatter } from 'context/FormatterContext';
import { updateSettings } from 'domain/settings';
import useCommand from 'hooks/useCommand';
import useData from 'hooks/useData';
import useRateOffer from 'hooks/useRateOffer';
import { formatNumberInput, parseNumberFields } from 'utils/numberInput';

import FormDialog from './FormDialog';

/** Edits the default rate. While no currency is set, it also suggests the region's. */
export default function DefaultRateDialog({ onDismiss }) {
  const { settings } = useData();
  const { locale } = useFormatter();
  const runCommand = useCommand();
  const offerRate = useRateOffer();

  async function saveRate({ defaultRate, currency }) {
    const numbers = parseNumberFields({ defaultRate }, locale.groupingSeparator);
    await runCommand(updateSettings, { ...numbers, currency });
    // Not awaited: this dialog closes and the offer takes its place.
    offerRate({ source: 'default', sourceId: null });
  }

  return (
    <FormDialog
      title="Default rate"
      initialValues={{
        defaultRate: formatNumberInput(settings.defaultRate || null, locale.decimalSeparator),
        currency: settings.currency ?? locale.currencyCode,
      }}
      renderFields={({ getFieldProps }) => (
        <>
          <NumberField
            label="Hourly rate"
            hint="Used for new entries, unless their client or project has its own rate."
            autoFocus
            {...getFieldProps('defaultRate')}
          />
          {settings.currency === null && <CurrencyField {...getFieldProps('currency')} />}
        </>
      )}
      onSubmit={saveRate}
      onDismiss={onDismiss}
    />
  );
}
