import { useState } from 'react';

import LinkButton from 'component/button/LinkButton';

import RowGroup from './RowGroup';

const FIRST_PAGE_SIZE = 6;
const PAGE_SIZE = 25;

/** A RowGroup of the first few `items`, with a button that adds more. */
export default function PagedRowGroup({ items, firstPageSize = FIRST_PAGE_SIZE, renderItem }) {
  const [visibleCount, setVisibleCount] = useState(firstPageSize);
  const hiddenCount = items.length - visibleCount;

  return (
    <RowGroup>
      {items.slice(0, visibleCount).map(renderItem)}
      {hiddenCount > 0 && (
        <LinkButton
          icon="chevron-down"
          label={`Show ${Math.min(hiddenCount, PAGE_SIZE)} more`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
