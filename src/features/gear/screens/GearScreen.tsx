import { useCallback, useState, type ReactNode } from 'react';
import { showUndoToast } from '../../../components/common/toasts';
import type { GearItem } from '../../../database/schema/gearItems';
import { useFormatters } from '../../../hooks/useFormatters';
import type { TripTabProps } from '../../../navigation/types';
import { useIsTripReadOnly } from '../../subscription/hooks/useEntitlement';
import { useTripHome } from '../../trips/hooks/useTripHome';
import { useTrip } from '../../trips/hooks/useTripQueries';
import { CopyGearSheet } from '../components/CopyGearSheet';
import { useExportGear } from '../hooks/useExportGear';
import { useGearItemSheet } from '../hooks/useGearItemSheet';
import { useSetGearPacked } from '../hooks/useGearMutations';
import { useGearItems } from '../hooks/useGearQueries';
import { buildGearListActions } from '../utils/gearListActions';
import { EMPTY_GEAR_FILTER, filterGearItems, type GearSection } from '../utils/gearSections';
import { GearScreenView } from './GearScreen.view';

export function GearScreen({ navigation, route }: TripTabProps<'Gear'>): ReactNode {
  const { tripId } = route.params;
  const { formatCount } = useFormatters();
  const trip = useTrip(tripId);
  const items = useGearItems(tripId);
  const isReadOnly = useIsTripReadOnly(tripId);
  const setPacked = useSetGearPacked(tripId);
  const exportGear = useExportGear(trip.name, items);
  const [filter, setFilter] = useState(EMPTY_GEAR_FILTER);
  const [isCopySheetOpen, setIsCopySheetOpen] = useState(false);
  const listActions = buildGearListActions({
    isEmpty: items.length === 0,
    isReadOnly,
    onImport: () => navigation.navigate('GearImport', { tripId }),
    onCopy: () => setIsCopySheetOpen(true),
    onExport: exportGear,
  });
  const { header, menu } = useTripHome(tripId, listActions);
  const { openNewItem, openItem, sheet } = useGearItemSheet(header, revealItem);
  const setItemPacked = useCallback(
    (itemId: string, packed: boolean) => setPacked({ itemIds: [itemId], packed }),
    [setPacked],
  );

  function revealItem(item: GearItem): void {
    if (filterGearItems([item], filter).length === 0) {
      setFilter(EMPTY_GEAR_FILTER);
    }
  }

  function packSection(section: GearSection): void {
    const itemIds = section.items.map(item => item.id);
    const message = `${formatCount(itemIds.length, 'item')} packed`;
    setPacked({ itemIds, packed: true }, () =>
      showUndoToast(message, () => setPacked({ itemIds, packed: false })),
    );
  }

  return (
    <>
      <GearScreenView
        header={header}
        items={items}
        filter={filter}
        listActions={listActions}
        onChangeFilter={setFilter}
        onAddItem={() => openNewItem(filter.category ?? 'other')}
        onOpenItem={openItem}
        onSetPacked={setItemPacked}
        onPackSection={packSection}
      />
      {menu}
      {sheet}
      {isCopySheetOpen && (
        <CopyGearSheet targetTrip={trip} onClose={() => setIsCopySheetOpen(false)} />
      )}
    </>
  );
}
