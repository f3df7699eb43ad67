import { useState } from 'react';

import CurrencyDialog from 'component/dialog/CurrencyDialog';
import DefaultRateDialog from 'component/dialog/DefaultRateDialog';
import Section from 'component/layout/Section';
import RowGroup from 'component/row/RowGroup';
import SettingRow from 'component/row/SettingRow';
import { useFeedback } from 'context/FeedbackContext';
import { useFormatter } from 'context/FormatterContext';
import { ROUNDING_STEPS_MINUTES } from 'domain/schemas';
import { updateSettings } from 'domain/settings';
import useCommand from 'hooks/useCommand';
import useData from 'hooks/useData';
import useSnackbarAction from 'hooks/useSnackbarAction';

import OptionSettingRow from './OptionSettingRow';

const WEEK_START_OPTIONS = [
  { value: 1, label: 'Monday' },
  { value: 0, label: 'Sunday' },
];

/** The settings that decide how work is valued and grouped. */
export default function MoneyAndTimeSettings() {
  const { settings } = useData();
  const { formatCount, formatRate } = useFormatter();
  const { askConfirmation } = useFeedback();
  const runCommand = useCommand();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  const changeCurrency = useSnackbarAction(async (currency) => {
    if (currency === settings.currency) return;
    const isConfirmed =
      settings.currency === null ||
      (await askConfirmation({
        title: `Change the currency to ${currency}?`,
        message: `Nothing is converted: 100 ${settings.currency} becomes 100 ${currency}.`,
        confirmLabel: 'Change',
      }));
    if (isConfirmed) await runCommand(updateSettings, { currency });
  });

  return (
    <Section title="Money and time" isMinor>
      <RowGroup>
        <SettingRow
          icon="pricetag"
          tone="success"
          title="Default rate"
          value={settings.defaultRate > 0 ? formatRate(settings.defaultRate) : 'Not set'}
          onPress={() => setOpenDialog('rate')}
        />
        <SettingRow
          icon="cash"
          tone="success"
          title="Currency"
          value={settings.currency ?? 'Not set'}
          onPress={() => setOpenDialog('currency')}
        />
        <OptionSettingRow
          field="weekStart"
          icon="calendar"
          tone="info"
          title="Week starts on"
          options={WEEK_START_OPTIONS}
        />
        <OptionSettingRow
          field="roundingMinutes"
          icon="timer"
          tone="info"
          title="Round up to"
          message="Applies to the value of every entry, past ones too. Your hours stay exact."
          options={ROUNDING_STEPS_MINUTES.map((minutes) => ({
            value: minutes,
            label: minutes === 0 ? 'None' : formatCount(minutes, 'minute'),
          }))}
        />
      </RowGroup>
      {openDialog === 'rate' && <DefaultRateDialog onDismiss={closeDialog} />}
      {openDialog === 'currency' && (
        <CurrencyDialog
          selectedValue={settings.currency}
          onSelect={changeCurrency}
          onDismiss={closeDialog}
        />
      )}
    </Section>
  );
}
