import { useState } from 'react';

import CurrencyDialog from 'component/dialog/CurrencyDialog';

import FieldGroup from './FieldGroup';
import PickerField from './PickerField';

/** Picks an ISO 4217 currency code. */
export default function CurrencyField({ value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldGroup>
      <PickerField label="Currency" text={value ?? 'Not set'} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <CurrencyDialog
          selectedValue={value}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldGroup>
  );
}
