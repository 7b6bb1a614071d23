import { useState, type ReactNode } from 'react';

import { Icon } from './icon';
import { ListGroup } from './list-group';
import { ListRow } from './list-row';

interface PagedGroupProps<Item> {
  items: Item[];
  pageSize: number;
  children(item: Item): ReactNode;
}

/** A card of rows that may be many. It draws a page of them, and more on request. */
export function PagedGroup<Item>({ items, pageSize, children }: PagedGroupProps<Item>): ReactNode {
  const [shownCount, setShownCount] = useState(pageSize);
  return (
    <ListGroup>
      {items.slice(0, shownCount).map(children)}
      {items.length > shownCount && (
        <ListRow
          title="Show more"
          trailing={<Icon name="chevron-down" size={16} color="textMuted" />}
          onPress={() => setShownCount(shownCount + pageSize)}
        />
      )}
    </ListGroup>
  );
}
