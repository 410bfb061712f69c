import type { ReactNode } from 'react';
import { useDatabase } from '../../../database/DatabaseContext';
import { listGearItems } from '../../../database/repositories/gearItems';
import type { Trip } from '../../../database/schema/trips';
import { useToday } from '../../../hooks/useClock';
import { useAddGearItems } from '../hooks/useGearMutations';
import { useGearSourceTrips } from '../hooks/useGearQueries';
import { getDefaultRequiredDate } from '../utils/gearSections';
import { CopyGearSheetView } from './CopyGearSheet.view';

interface CopyGearSheetProps {
  targetTrip: Trip;
  onClose(): void;
}

export function CopyGearSheet({ targetTrip, onClose }: CopyGearSheetProps): ReactNode {
  const database = useDatabase();
  const today = useToday();
  const sourceTrips = useGearSourceTrips(targetTrip.id);
  const addItems = useAddGearItems(targetTrip.id);
  const requiredDate = getDefaultRequiredDate(targetTrip, today);

  function copyGear(sourceTripId: string): void {
    const sourceItems = listGearItems(database, sourceTripId);
    const copies = sourceItems.map(item => ({ ...item, requiredDate, packed: false }));
    addItems(copies, onClose);
  }

  return (
    <CopyGearSheetView
      sourceTrips={sourceTrips}
      today={today}
      requiredDate={requiredDate}
      onCopy={copyGear}
      onClose={onClose}
    />
  );
}
