import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';
import type { JournalPage } from '../utils/journalPages';
import { PAGE_CARD_PADDING, PageCard, type PageCardProps } from './PageCard';

const COLUMN_COUNT = 2;

interface PageGridProps extends Omit<PageCardProps, keyof JournalPage> {
  pages: readonly JournalPage[];
  header: ReactElement;
}

export function PageGrid({ pages, header, ...cardProps }: PageGridProps): ReactNode {
  return (
    <FlashList
      data={pages}
      numColumns={COLUMN_COUNT}
      keyExtractor={page => page.canvas.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item }) => <PageCard {...item} {...cardProps} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - PAGE_CARD_PADDING },
  header: { gap: spacing.md, paddingHorizontal: PAGE_CARD_PADDING, paddingVertical: spacing.lg },
});
