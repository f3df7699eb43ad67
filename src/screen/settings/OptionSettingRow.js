import { useState } from 'react';

import OptionDialog from 'component/dialog/OptionDialog';
import SettingRow from 'component/row/SettingRow';
import { updateSettings } from 'domain/settings';
import useCommand from 'hooks/useCommand';
import useData from 'hooks/useData';
import useSnackbarAction from 'hooks/useSnackbarAction';

/** A SettingRow that sets the settings `field` to one of `options`. `message` explains them. */
export default function OptionSettingRow({ field, title, message, options, ...rowProps }) {
  const value = useData().settings[field];
  const runCommand = useCommand();
  const [isOpen, setIsOpen] = useState(false);
  const saveValue = useSnackbarAction((next) => runCommand(updateSettings, { [field]: next }));

  return (
    <>
      <SettingRow
        title={title}
        value={options.find((option) => option.value === value).label}
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      {isOpen && (
        <OptionDialog
          title={title}
          message={message}
          options={options}
          selectedValue={value}
          onSelect={saveValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
