import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { spacing } from '../../../theme/tokens';
import type { JournalPage } from '../utils/journalPages';
import { PAGE_CARD_PADDING, PageCard, type PageCardProps } from './PageCard';

const COLUMN_COUNT = 2;

interface PageGridProps extends Omit<PageCardProps, keyof JournalPage | 'isRow'> {
  pages: readonly JournalPage[];
  header: ReactElement;
}

export function PageGrid({ pages, header, ...cardProps }: PageGridProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <FlashList
      data={pages}
      numColumns={hasLargeText ? 1 : COLUMN_COUNT}
      keyExtractor={page => page.canvas.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item }) => <PageCard {...item} {...cardProps} isRow={hasLargeText} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - PAGE_CARD_PADDING },
  header: { gap: spacing.md, paddingHorizontal: PAGE_CARD_PADDING, paddingVertical: spacing.lg },
});
