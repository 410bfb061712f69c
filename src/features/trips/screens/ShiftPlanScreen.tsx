import { useRef, useState, type ReactNode } from 'react';
import { useToday } from '../../../hooks/useClock';
import type { RootScreenProps } from '../../../navigation/types';
import { usePendingEntries, useShiftPlan } from '../hooks/useShiftPlan';
import { useTrip } from '../hooks/useTripQueries';
import type { PlanShift, ShiftRequest } from '../utils/planShift';
import { ShiftPlanScreenView } from './ShiftPlanScreen.view';

export function ShiftPlanScreen({ navigation, route }: RootScreenProps<'ShiftPlan'>): ReactNode {
  const { tripId } = route.params;
  const trip = useTrip(tripId);
  const today = useToday();
  const pendingEntries = usePendingEntries(tripId);
  const shiftPlan = useShiftPlan(tripId);
  const [request, setRequest] = useState<ShiftRequest>({
    fromDate: today < trip.endDate ? today : trip.endDate,
    direction: 'later',
    dayCountText: '1',
  });
  // A second tap during the closing transition must not shift the plan again.
  const hasShiftedRef = useRef(false);

  function handleConfirm(shift: PlanShift): void {
    if (!hasShiftedRef.current) {
      shiftPlan(shift, () => {
        hasShiftedRef.current = true;
        navigation.goBack();
      });
    }
  }

  return (
    <ShiftPlanScreenView
      trip={trip}
      pendingEntries={pendingEntries}
      request={request}
      onChange={setRequest}
      onConfirm={handleConfirm}
      onClose={() => navigation.goBack()}
    />
  );
}
