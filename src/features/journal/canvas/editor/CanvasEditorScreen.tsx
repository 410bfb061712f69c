import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useDiscardPrompt } from '../../../../hooks/useDiscardPrompt';
import { useRetainedRecord } from '../../../../hooks/useRetainedRecord';
import type { RootScreenProps } from '../../../../navigation/types';
import { formatTripDay } from '../../../../utils/formatTripDay';
import { useMediaAssets } from '../../../media/hooks/useMediaAssets';
import { useEntitlement, useIsTripReadOnly } from '../../../subscription/hooks/useEntitlement';
import { useUpgradePrompt } from '../../../subscription/hooks/useUpgradePrompt';
import { getAllowedCount } from '../../../subscription/utils/limits';
import { useTrip } from '../../../trips/hooks/useTripQueries';
import { useCanvases } from '../../hooks/useCanvases';
import { useCanvasExport } from '../../hooks/useCanvasExport';
import { useDeleteCanvas } from '../../hooks/useDeleteCanvas';
import { useLinedSettings } from '../../hooks/useLinedSettings';
import { usePageDetails } from '../../hooks/usePageDetails';
import { useThumbnails } from '../../hooks/useThumbnails';
import {
  CanvasEditorScreenView,
  type EditorSheet,
  type PageLimit,
} from './CanvasEditorScreen.view';
import { useBackground } from './hooks/useBackground';
import { useCanvasEditor } from './hooks/useCanvasEditor';
import { useDoubleBack } from './hooks/useDoubleBack';
import { useUpdatePage } from './hooks/useUpdatePage';
import { listPageElements } from './state/editor';

/** `canvasIndex` counts the trip's canvases in order of creation. */
function useExceededLimit(tripId: string, canvasIndex: number): PageLimit | null {
  const isTripReadOnly = useIsTripReadOnly(tripId);
  const allowedCount = getAllowedCount(useEntitlement(), 'canvases');
  if (isTripReadOnly) {
    return 'activeTrips';
  }
  return canvasIndex >= allowedCount ? 'canvases' : null;
}

export function CanvasEditorScreen({
  navigation,
  route,
}: RootScreenProps<'CanvasEditor'>): ReactNode {
  const { tripId, canvasId } = route.params;
  const trip = useTrip(tripId);
  const tripCanvases = useCanvases(tripId);
  const canvasIndex = tripCanvases.findIndex(({ id }) => id === canvasId);
  const canvas = useRetainedRecord(tripCanvases[canvasIndex] ?? null, `canvas ${canvasId}`);
  const momentsCanvases = tripCanvases.filter(({ type }) => type === 'moments').reverse();
  const mediaAssets = useMediaAssets(tripId);
  const linedSettings = useLinedSettings();
  const resources = useMemo(() => ({ mediaAssets, linedSettings }), [mediaAssets, linedSettings]);
  const exceededLimit = useExceededLimit(tripId, canvasIndex);

  const { editor, unreadableCount } = useCanvasEditor(
    canvas,
    linedSettings.spacing,
    exceededLimit !== null,
  );
  const { selectBackground, flatteningView } = useBackground(editor, momentsCanvases);
  const { exportCanvas, exportView } = useCanvasExport();
  const { refreshThumbnail, thumbnailView } = useThumbnails();
  const { editDetails, detailsSheet } = usePageDetails(trip);
  const updatePage = useUpdatePage(canvas);
  const deleteCanvas = useDeleteCanvas();
  const promptUpgrade = useUpgradePrompt();
  const isNewShapesPage = canvas.type === 'shapes' && canvas.revision === 0 && !editor.isReadOnly;
  const [sheet, setSheet] = useState<EditorSheet | null>(() =>
    isNewShapesPage && listPageElements(editor).length === 0 ? 'background' : null,
  );

  useDiscardPrompt(useStore(editor.store, state => state.unsavedEdits.length > 0));
  // A stroke that starts near the screen's edge must not close the editor.
  useDoubleBack(navigation.goBack);
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  return (
    <>
      {flatteningView}
      {exportView}
      {thumbnailView}
      <CanvasEditorScreenView
        editor={editor}
        resources={resources}
        dayLabel={formatTripDay(trip, canvas.dayDate)}
        exceededLimit={exceededLimit}
        unreadableCount={unreadableCount}
        momentsCanvases={momentsCanvases}
        sheet={sheet}
        onSheetChange={setSheet}
        onRefreshThumbnail={refreshThumbnail}
        onToggleDotGrid={() => updatePage({ dotGrid: !canvas.dotGrid })}
        onSelectBackground={selectBackground}
        onEditDetails={() => editDetails(canvas)}
        onExport={() => exportCanvas(canvas)}
        onDelete={() => deleteCanvas(canvas, navigation.goBack)}
        onUpgrade={limit => promptUpgrade({ limit, tripId })}
        onBack={navigation.goBack}
      />
      {detailsSheet}
    </>
  );
}
