import { useState } from 'react';

import DefaultRateDialog from 'component/dialog/DefaultRateDialog';
import IconTile from 'component/icon/IconTile';
import Row from 'component/row/Row';
import RowGroup from 'component/row/RowGroup';
import { hasAnyRate } from 'domain/rates';
import useData from 'hooks/useData';

/** Asks for an hourly rate until one exists. */
export default function RatePrompt() {
  const [isOpen, setIsOpen] = useState(false);
  if (hasAnyRate(useData())) return null;

  return (
    <>
      <RowGroup>
        <Row
          leading={<IconTile icon="pricetag" tone="warning" />}
          title="Set your hourly rate"
          subtitle="So your time gets a money value"
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && <DefaultRateDialog onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
