import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

const PAGE_SIZE = 20;

type Props<Item> = { items: Item[]; initialCount?: number; renderItem: (item: Item, index: number) => ReactNode };

/** For a list inside another scroll view, where it cannot be virtualized. */
export const PagedList = <Item,>({ items, initialCount = PAGE_SIZE, renderItem }: Props<Item>) => {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={t('actions.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
};
