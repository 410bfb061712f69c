import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

/** A virtualized list that scrolls inside a `Sheet` whose layout is `list`. */
export function SheetList<Item>(props: FlashListProps<Item>): ReactNode {
  const scrollComponent = useBottomSheetScrollableCreator();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      {...props}
      renderScrollComponent={scrollComponent}
    />
  );
}
