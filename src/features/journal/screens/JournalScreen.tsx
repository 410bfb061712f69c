import { useCallback, useState, type ReactNode } from 'react';
import type { Canvas } from '../../../database/schema/canvases';
import type { MediaAsset } from '../../../database/schema/mediaAssets';
import type { TripTabProps } from '../../../navigation/types';
import { useHasCloudBackup } from '../../media/hooks/useHasCloudBackup';
import { useMediaAssets } from '../../media/hooks/useMediaAssets';
import { useEntitlement } from '../../subscription/hooks/useEntitlement';
import { useUpgradePrompt } from '../../subscription/hooks/useUpgradePrompt';
import { getAllowedCount } from '../../subscription/utils/limits';
import { useTripHome } from '../../trips/hooks/useTripHome';
import { PageMenu } from '../components/PageMenu';
import { useCanvases } from '../hooks/useCanvases';
import { useCanvasExport } from '../hooks/useCanvasExport';
import { useCreateCanvas } from '../hooks/useCreateCanvas';
import { useDeleteCanvas } from '../hooks/useDeleteCanvas';
import { useDuplicateCanvas } from '../hooks/useDuplicateCanvas';
import { usePageDetails } from '../hooks/usePageDetails';
import { useThumbnails } from '../hooks/useThumbnails';
import { buildJournalPages } from '../utils/journalPages';
import { JournalScreenView, type JournalSection } from './JournalScreen.view';

export function JournalScreen({ navigation, route }: TripTabProps<'Journal'>): ReactNode {
  const { tripId } = route.params;
  const { header, menu } = useTripHome(tripId);
  const [section, setSection] = useState<JournalSection>('pages');
  const [menuCanvas, setMenuCanvas] = useState<Canvas | null>(null);
  const allowedCount = getAllowedCount(useEntitlement(), 'canvases');
  const pages = buildJournalPages(useCanvases(tripId), header.isReadOnly ? 0 : allowedCount);
  const menuPage = pages.find(page => page.canvas.id === menuCanvas?.id);
  const mediaAssets = useMediaAssets(tripId);
  const hasCloudBackup = useHasCloudBackup();
  const promptUpgrade = useUpgradePrompt();
  const createCanvas = useCreateCanvas(header.trip);
  const duplicateCanvas = useDuplicateCanvas();
  const deleteCanvas = useDeleteCanvas();
  const { editDetails, detailsSheet } = usePageDetails(header.trip);
  const { exportCanvas, exportView } = useCanvasExport();
  const { refreshThumbnail, thumbnailView } = useThumbnails();

  const openCanvas = useCallback(
    ({ id }: Pick<Canvas, 'id'>) => navigation.navigate('CanvasEditor', { tripId, canvasId: id }),
    [navigation, tripId],
  );
  const openMedia = useCallback(
    ({ id }: MediaAsset) => navigation.navigate('MediaViewer', { tripId, mediaId: id }),
    [navigation, tripId],
  );

  function handleCreateCanvas(type: Canvas['type']): void {
    // A second tap can land while the editor slides in.
    if (navigation.isFocused()) {
      createCanvas(type, id => openCanvas({ id }));
    }
  }

  function handleTakePhoto(): void {
    const openCamera = (): void => navigation.navigate('Camera', { tripId });
    if (header.isReadOnly) {
      promptUpgrade({ limit: 'activeTrips', tripId, onUpgraded: openCamera });
    } else {
      openCamera();
    }
  }

  return (
    <>
      {thumbnailView}
      {exportView}
      <JournalScreenView
        header={header}
        section={section}
        pages={pages}
        mediaAssets={mediaAssets}
        hasCloudBackup={hasCloudBackup}
        onSelectSection={setSection}
        onCreateCanvas={handleCreateCanvas}
        onOpenCanvas={openCanvas}
        onOpenCanvasMenu={setMenuCanvas}
        onRefreshThumbnail={refreshThumbnail}
        onOpenMedia={openMedia}
        onTakePhoto={handleTakePhoto}
        onUpgrade={() => promptUpgrade({ limit: 'canvases', tripId })}
      />
      {menuPage && (
        <PageMenu
          {...menuPage}
          onEditDetails={editDetails}
          onDuplicate={duplicateCanvas}
          onExport={exportCanvas}
          onDelete={deleteCanvas}
          onClose={() => setMenuCanvas(null)}
        />
      )}
      {detailsSheet}
      {menu}
    </>
  );
}
