import { useState } from 'react';

import ListDialog from 'component/dialog/ListDialog';
import IconTile from 'component/icon/IconTile';
import Row from 'component/row/Row';
import { useFormatter } from 'context/FormatterContext';
import { joinDetails } from 'utils/text';

const SUMMARY_ITEM_COUNT = 10;

/**
 * A row that counts `items` and opens the whole list. `describeItem(item)` returns an item's `title`
 * and optional `subtitle`. Without a `summary`, the row shows as many items as fit.
 */
export default function CountRow({ title, summary, icon, tone, items, describeItem }) {
  const { formatNumber } = useFormatter();
  const [isListOpen, setIsListOpen] = useState(false);
  const itemTexts = items
    .slice(0, SUMMARY_ITEM_COUNT)
    .map(describeItem)
    .map((item) => (item.subtitle ? `${item.title}: ${item.subtitle}` : item.title));

  return (
    <>
      <Row
        leading={<IconTile icon={icon} tone={tone} size={38} />}
        title={title}
        subtitle={summary ?? joinDetails(...itemTexts)}
        maxLines={2}
        value={formatNumber(items.length)}
        onPress={() => setIsListOpen(true)}
      />
      {isListOpen && (
        <ListDialog
          title={title}
          items={items}
          getKey={(item, index) => String(index)}
          renderItem={(item) => <Row {...describeItem(item)} />}
          cancelLabel="Close"
          onDismiss={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
