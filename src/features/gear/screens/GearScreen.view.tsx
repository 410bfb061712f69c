import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '../../../components/common/Screen';
import type { SheetAction } from '../../../components/modals/ActionSheet';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { FloatingAddButton } from '../../../components/ui/FloatingAddButton';
import { IconTile } from '../../../components/ui/IconTile';
import type { GearItem } from '../../../database/schema/gearItems';
import { TripHeader, type TripHeaderProps } from '../../trips/components/TripHeader';
import { EmptyGearList } from '../components/EmptyGearList';
import { GearFilterBar } from '../components/GearFilterBar';
import { GearRow } from '../components/GearRow';
import { GearSectionHeader } from '../components/GearSectionHeader';
import { GearSummaryCard } from '../components/GearSummaryCard';
import {
  EMPTY_GEAR_FILTER,
  filterGearItems,
  groupGearItems,
  type GearFilter,
  type GearSection,
} from '../utils/gearSections';
import { styles } from './GearScreen.styles';

interface GearScreenViewProps {
  header: TripHeaderProps;
  items: readonly GearItem[];
  filter: GearFilter;
  /** Import, copy and export, which the empty list offers. */
  listActions: readonly SheetAction[];
  onChangeFilter(filter: GearFilter): void;
  onAddItem(): void;
  /** Must keep its identity, like `onSetPacked`, or every row renders again. */
  onOpenItem(item: GearItem): void;
  onSetPacked(itemId: string, isPacked: boolean): void;
  onPackSection(section: GearSection): void;
}

type ListEntry = GearSection | GearItem;

function GearList({
  header: { today, isReadOnly },
  items,
  filter,
  onChangeFilter,
  onOpenItem,
  onSetPacked,
  onPackSection,
}: GearScreenViewProps): ReactNode {
  const entries = useMemo(() => {
    const sections = groupGearItems(filterGearItems(items, filter), today);
    return sections.flatMap((section): ListEntry[] => [section, ...section.items]);
  }, [items, filter, today]);

  function renderEntry(entry: ListEntry): ReactElement {
    if ('status' in entry) {
      return <GearSectionHeader section={entry} isReadOnly={isReadOnly} onPack={onPackSection} />;
    }
    return (
      <GearRow
        {...entry}
        today={today}
        isReadOnly={isReadOnly}
        onOpen={onOpenItem}
        onSetPacked={onSetPacked}
      />
    );
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={entry => ('status' in entry ? entry.status : entry.id)}
      getItemType={entry => ('status' in entry ? 'section' : 'item')}
      renderItem={({ item }) => renderEntry(item)}
      // Otherwise the list would follow a ticked row down to Packed.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          {/* Hidden during a search, so that the results fit above the keyboard. */}
          {filter.query === '' && <GearSummaryCard items={items} />}
          <GearFilterBar items={items} filter={filter} onChange={onChangeFilter} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          illustration={<IconTile icon={SearchX} tone="neutral" size={64} />}
          title="No matching gear"
          message="Try another word or category."
          style={styles.noMatches}
        >
          <Button
            variant="secondary"
            label="Show all gear"
            onPress={() => onChangeFilter(EMPTY_GEAR_FILTER)}
          />
        </EmptyState>
      }
    />
  );
}

export function GearScreenView(props: GearScreenViewProps): ReactNode {
  const { header, items, listActions, onAddItem } = props;
  const hasItems = items.length > 0;

  return (
    <Screen edges={['top']} avoidsKeyboard>
      <TripHeader {...header} />
      {hasItems ? (
        <GearList {...props} />
      ) : (
        <EmptyGearList isReadOnly={header.isReadOnly} actions={listActions} onAdd={onAddItem} />
      )}
      {hasItems && !header.isReadOnly && <FloatingAddButton label="Add gear" onPress={onAddItem} />}
    </Screen>
  );
}
