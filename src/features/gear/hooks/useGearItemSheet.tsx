import { useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { GearCategory, GearItem } from '../../../database/schema/gearItems';
import { useServices } from '../../../services/ServicesContext';
import type { TripHeaderProps } from '../../trips/components/TripHeader';
import { GearDetailsSheet } from '../components/GearDetailsSheet';
import { GearItemSheet } from '../components/GearItemSheet';
import { getDefaultRequiredDate } from '../utils/gearSections';
import { useDeleteGearItem, useSaveGearItem } from './useGearMutations';

interface Selection {
  item: GearItem;
  /** Fixed on opening, so that a subscription that expires during an edit drops no typed text. */
  mode: 'add' | 'edit' | 'view';
}

interface GearItemSheetControls {
  openNewItem(category: GearCategory): void;
  /** Keeps its identity across renders. */
  openItem(item: GearItem): void;
  /** Render this; it is null while no item is open. */
  sheet: ReactNode;
}

export function useGearItemSheet(
  { trip, today, isReadOnly, onUpgrade }: TripHeaderProps,
  onSaved: (item: GearItem) => void,
): GearItemSheetControls {
  const { clock, createId } = useServices();
  const saveItem = useSaveGearItem();
  const deleteItem = useDeleteGearItem();
  const [selection, setSelection] = useState<Selection | null>(null);
  const openItem = useLatestCallback((item: GearItem) =>
    setSelection({ item, mode: isReadOnly ? 'view' : 'edit' }),
  );

  // The id is fixed when the sheet opens, so a double tap on its button cannot add two items.
  function openNewItem(category: GearCategory): void {
    const item: GearItem = {
      id: createId(),
      tripId: trip.id,
      name: '',
      quantity: 1,
      category,
      requiredDate: getDefaultRequiredDate(trip, today),
      packed: false,
      note: '',
      weightGrams: null,
      worn: false,
      consumable: false,
      updatedAt: clock.getNow(),
    };
    setSelection({ item, mode: 'add' });
  }

  function closeSheet(): void {
    setSelection(null);
  }

  function handleSave(item: GearItem): void {
    saveItem(item, () => {
      closeSheet();
      onSaved(item);
    });
  }

  function renderSheet(): ReactNode {
    if (!selection) {
      return null;
    }
    const sheetProps = {
      item: selection.item,
      onDelete: (item: GearItem) => deleteItem(item, closeSheet),
      onClose: closeSheet,
    };
    return isReadOnly && selection.mode === 'view' ? (
      <GearDetailsSheet {...sheetProps} onUpgrade={onUpgrade} />
    ) : (
      <GearItemSheet
        {...sheetProps}
        isNew={selection.mode === 'add'}
        tripDates={trip}
        onSave={handleSave}
      />
    );
  }

  return { openNewItem, openItem, sheet: renderSheet() };
}
