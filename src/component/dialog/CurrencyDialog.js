import { data as currencies } from 'currency-codes';

import { useFormatter } from 'context/FormatterContext';

import OptionDialog from './OptionDialog';

/** An OptionDialog of ISO 4217 currencies. The current one and the region's come first. */
export default function CurrencyDialog({ selectedValue, ...dialogProps }) {
  const { locale } = useFormatter();
  const isSuggested = ({ code }) => code === selectedValue || code === locale.currencyCode;
  const options = [
    ...currencies.filter(isSuggested),
    ...currencies.filter((currency) => !isSuggested(currency)),
  ].map(({ code, currency }) => ({ value: code, label: code, description: currency }));

  return (
    <OptionDialog
      title="Currency"
      options={options}
      selectedValue={selectedValue}
      {...dialogProps}
    />
  );
}
