import { showUndoToast } from '../../../components/common/toasts';
import {
  deleteGearItems,
  insertGearItems,
  saveGearItem,
  updateGearItems,
} from '../../../database/repositories/gearItems';
import { gearItems, type GearItem } from '../../../database/schema/gearItems';
import { useDatabaseMutation, type DatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import { useLimitedMutation } from '../../subscription/hooks/useLimitedMutation';
import type { GearFields } from '../utils/gearForm';

interface PackedChange {
  itemIds: readonly string[];
  packed: boolean;
}

export function useSaveGearItem(): DatabaseMutation<GearItem> {
  const { clock } = useServices();
  return useLimitedMutation({
    operation: 'saveGearItem',
    tables: [gearItems],
    write(transaction, item: GearItem, guard) {
      guard.assertTripEditable(item.tripId);
      saveGearItem(transaction, { ...item, updatedAt: clock.getNow() });
    },
  });
}

export function useSetGearPacked(tripId: string): DatabaseMutation<PackedChange> {
  const { clock } = useServices();
  return useLimitedMutation({
    operation: 'setGearPacked',
    tables: [gearItems],
    write(transaction, { itemIds, packed }: PackedChange, guard) {
      guard.assertTripEditable(tripId);
      updateGearItems(transaction, itemIds, { packed, updatedAt: clock.getNow() });
    },
  });
}

/** Deletes an item and offers Undo. Both also work on a read-only trip. */
export function useDeleteGearItem(): DatabaseMutation<GearItem> {
  const restoreItem = useDatabaseMutation({
    operation: 'restoreGearItem',
    tables: [gearItems],
    write: saveGearItem,
  });
  return useDatabaseMutation({
    operation: 'deleteGearItem',
    tables: [gearItems],
    write: (transaction, item: GearItem) => deleteGearItems(transaction, [item.id]),
    onWritten: (_result, item) => showUndoToast(`${item.name} deleted`, () => restoreItem(item)),
  });
}

/** Adds imported or copied items and offers Undo. The result is the new ids. */
export function useAddGearItems(tripId: string): DatabaseMutation<readonly GearFields[], string[]> {
  const { clock, createId } = useServices();
  const { formatCount } = useFormatters();
  const deleteItems = useDatabaseMutation({
    operation: 'undoAddGearItems',
    tables: [gearItems],
    write: deleteGearItems,
  });
  return useLimitedMutation({
    operation: 'addGearItems',
    tables: [gearItems],
    write(transaction, newItems: readonly GearFields[], guard) {
      guard.assertTripEditable(tripId);
      const updatedAt = clock.getNow();
      const items = newItems.map(fields => ({ ...fields, id: createId(), tripId, updatedAt }));
      insertGearItems(transaction, items);
      return items.map(item => item.id);
    },
    onWritten: itemIds =>
      showUndoToast(`${formatCount(itemIds.length, 'item')} added`, () => deleteItems(itemIds)),
  });
}
