import type { ReactNode } from 'react';
import { useToday } from '../../../hooks/useClock';
import { useFileImport } from '../../../hooks/useFileImport';
import type { RootScreenProps } from '../../../navigation/types';
import { useTrip } from '../../trips/hooks/useTripQueries';
import { useAddGearItems } from '../hooks/useGearMutations';
import { CSV_ENCODING_MESSAGE } from '../utils/csv/readGearTable';
import type { GearFields } from '../utils/gearForm';
import { getDefaultRequiredDate } from '../utils/gearSections';
import { parseGearCsv } from '../utils/parseGearCsv';
import { GearImportScreenView } from './GearImportScreen.view';

const MAX_CSV_MEGABYTES = 2;

export function GearImportScreen({ navigation, route }: RootScreenProps<'GearImport'>): ReactNode {
  const trip = useTrip(route.params.tripId);
  const today = useToday();
  const addItems = useAddGearItems(trip.id);
  const { state, pickFile } = useFileImport({
    operation: 'readGearCsv',
    maxMegabytes: MAX_CSV_MEGABYTES,
    encodingMessage: CSV_ENCODING_MESSAGE,
    parse: text => ({ text, csv: parseGearCsv(text) }),
  });

  function importItems(items: GearFields[]): void {
    // The button can be tapped again during the closing transition.
    if (navigation.isFocused()) {
      addItems(items, () => navigation.goBack());
    }
  }

  return (
    <GearImportScreenView
      state={state}
      defaultRequiredDate={getDefaultRequiredDate(trip, today)}
      onPickFile={pickFile}
      onImport={importItems}
      onClose={() => navigation.goBack()}
    />
  );
}
