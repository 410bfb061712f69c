import { showUndoToast } from '../../../components/common/toasts';
import {
  listPendingEntries,
  moveEntries,
  type PlanEntry,
} from '../../../database/repositories/planDates';
import { findTrip, updateTrip } from '../../../database/repositories/trips';
import { gearItems } from '../../../database/schema/gearItems';
import { todoItems } from '../../../database/schema/todoItems';
import { trips } from '../../../database/schema/trips';
import type { Database } from '../../../database/database';
import { useDatabaseMutation, type DatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useServices } from '../../../services/ServicesContext';
import { getToday } from '../../../utils/timeZones';
import { useLimitedMutation } from '../../subscription/hooks/useLimitedMutation';
import { assertEndDateAllowed } from '../utils/assertEndDateAllowed';
import { formatShift, type PlanShift } from '../utils/planShift';

const PLAN_TABLES = [trips, todoItems, gearItems];

export function usePendingEntries(tripId: string): PlanEntry[] {
  return useDatabaseQuery({
    queryKey: ['pendingEntries', tripId],
    tables: [todoItems, gearItems],
    read: database => listPendingEntries(database, tripId),
  });
}

/** Applies a shift and offers Undo. Its result is the shift that reverts it. */
export function useShiftPlan(tripId: string): DatabaseMutation<PlanShift, PlanShift> {
  const { clock } = useServices();

  function writeShift(transaction: Database, shift: PlanShift): void {
    const updatedAt = clock.getNow();
    moveEntries(transaction, shift.entries, shift.dayCount, updatedAt);
    updateTrip(transaction, tripId, { endDate: shift.endDate, updatedAt });
  }

  const revertShift = useDatabaseMutation({
    operation: 'undoShiftPlan',
    tables: PLAN_TABLES,
    write: writeShift,
  });

  return useLimitedMutation({
    operation: 'shiftPlan',
    tables: PLAN_TABLES,
    write(transaction, shift: PlanShift, guard): PlanShift {
      assertEndDateAllowed(
        transaction,
        guard,
        { id: tripId, endDate: shift.endDate },
        getToday(clock),
      );
      const { endDate } = findTrip(transaction, tripId) ?? shift;
      writeShift(transaction, shift);
      return { entries: shift.entries, dayCount: -shift.dayCount, endDate };
    },
    onWritten: (inverseShift, shift) =>
      showUndoToast(`Plan moved ${formatShift(shift)}`, () => revertShift(inverseShift)),
  });
}
