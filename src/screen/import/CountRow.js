import { useState } from 'react';

import ListDialog from 'component/dialog/ListDialog';
import IconTile from 'component/icon/IconTile';
import Row from 'component/row/Row';
import { useFormatter } from 'context/FormatterContext';

/**
 * A row that counts `items` and opens the whole list. `describeItem(item)` returns an item's `title`
 * and optional `subtitle`.
 */
export default function CountRow({ title, summary, icon, tone, items, describeItem }) {
  const { formatNumber } = useFormatter();
  const [isListOpen, setIsListOpen] = useState(false);

  return (
    <>
      <Row
        leading={<IconTile icon={icon} tone={tone} size={38} />}
        title={title}
        subtitle={summary}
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
