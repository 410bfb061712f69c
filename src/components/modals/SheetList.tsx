import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A virtualized list that scrolls inside a `Sheet` whose layout is `list`. */
export function SheetList<Item>(props: FlashListProps<Item>): ReactNode {
  const scrollComponent = useBottomSheetScrollableCreator();

  // The sheet has no height at first, and a list that sets its own would render every row.
  return (
    <View style={styles.frame}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        {...props}
        style={StyleSheet.absoluteFill}
        renderScrollComponent={scrollComponent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
