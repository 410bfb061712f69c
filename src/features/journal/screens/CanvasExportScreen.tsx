import { useState, type ReactNode } from 'react';
import { listTripsWithCanvases } from '../../../database/repositories/canvasLibrary';
import { canvases } from '../../../database/schema/canvases';
import { trips } from '../../../database/schema/trips';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import type { RootScreenProps } from '../../../navigation/types';
import { useCanvases } from '../hooks/useCanvases';
import { useCanvasExport } from '../hooks/useCanvasExport';
import { useThumbnails } from '../hooks/useThumbnails';
import { buildJournalPages } from '../utils/journalPages';
import { CanvasExportScreenView } from './CanvasExportScreen.view';

export function CanvasExportScreen({ navigation }: RootScreenProps<'CanvasExport'>): ReactNode {
  const journalTrips = useDatabaseQuery({
    queryKey: ['tripsWithCanvases'],
    tables: [trips, canvases],
    read: listTripsWithCanvases,
  });
  const [chosenTripId, setChosenTripId] = useState<string>();
  const selectedTrip = journalTrips.find(trip => trip.id === chosenTripId) ?? journalTrips[0];
  const pages = buildJournalPages(useCanvases(selectedTrip?.id ?? ''));
  const { exportCanvas, exportView } = useCanvasExport();
  const { refreshThumbnail, thumbnailView } = useThumbnails();

  return (
    <>
      {thumbnailView}
      {exportView}
      <CanvasExportScreenView
        trips={journalTrips}
        selectedTrip={selectedTrip}
        pages={pages}
        onSelectTrip={setChosenTripId}
        onExport={exportCanvas}
        onRefreshThumbnail={refreshThumbnail}
        onBack={() => navigation.goBack()}
      />
    </>
  );
}
