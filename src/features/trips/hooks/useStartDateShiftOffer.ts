import { useDialogs } from '../../../components/modals/dialogs';
import { useDatabase } from '../../../database/DatabaseContext';
import { listPendingEntries } from '../../../database/repositories/planDates';
import { useFormatters } from '../../../hooks/useFormatters';
import type { DateRange } from '../../../utils/dates';
import { buildStartDateShift, countEntries, formatShift } from '../utils/planShift';
import { useShiftPlan } from './useShiftPlan';

/** Returns a function that offers to move the plan after the trip's start date has changed. */
export function useStartDateShiftOffer(
  tripId: string,
): (previousDates: DateRange, savedDates: DateRange) => Promise<void> {
  const database = useDatabase();
  const { confirm } = useDialogs();
  const { formatCount, formatDate } = useFormatters();
  const shiftPlan = useShiftPlan(tripId);

  return async (previousDates, savedDates) => {
    const shift = buildStartDateShift(
      previousDates,
      savedDates,
      listPendingEntries(database, tripId),
    );
    if (!shift) {
      return;
    }
    const todos = formatCount(countEntries(shift, 'todo'), 'open to-do');
    const gear = formatCount(countEntries(shift, 'gear'), 'unpacked item');
    const isConfirmed = await confirm({
      type: 'info',
      title: 'Shift the plan too?',
      message: `${todos} and ${gear} move ${formatShift(shift)}, and the trip ends on ${formatDate(shift.endDate, 'medium')}.`,
      confirmLabel: 'Shift plan',
      cancelLabel: 'Leave as is',
    });
    if (isConfirmed) {
      shiftPlan(shift);
    }
  };
}
