import { useDialogs } from '../../../components/modals/dialogs';
import { useDatabase } from '../../../database/DatabaseContext';
import { incrementCanvasRevision } from '../../../database/repositories/canvases';
import { listCanvasesWithMedia } from '../../../database/repositories/canvasLibrary';
import { deleteMediaAsset } from '../../../database/repositories/mediaAssets';
import { canvases } from '../../../database/schema/canvases';
import { mediaAssets, type MediaAsset } from '../../../database/schema/mediaAssets';
import { trips } from '../../../database/schema/trips';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useServices } from '../../../services/ServicesContext';
import { formatDeletionWarning, MEDIA_KIND_LABELS } from '../utils/mediaLabels';
import { removeStoredFiles } from '../utils/removeStoredFiles';

/** Returns a function that asks first, then deletes an image. Pages keep its frame and caption. */
export function useDeleteMedia(): (asset: MediaAsset, onDeleted: () => void) => Promise<void> {
  const services = useServices();
  const database = useDatabase();
  const { confirm } = useDialogs();
  const deleteRecord = useDatabaseMutation({
    operation: 'deleteMedia',
    tables: [mediaAssets, canvases, trips],
    write(transaction, asset: MediaAsset) {
      for (const canvas of listCanvasesWithMedia(transaction, asset)) {
        incrementCanvasRevision(transaction, canvas.id, services.clock.getNow());
      }
      deleteMediaAsset(transaction, asset.id);
    },
    onWritten: (_result, asset) => removeStoredFiles(services, [asset.localPath]),
  });

  return async (asset, onDeleted) => {
    const canvasTitles = listCanvasesWithMedia(database, asset).map(canvas => canvas.title);
    const isConfirmed = await confirm({
      type: 'danger',
      title: `Delete this ${MEDIA_KIND_LABELS[asset.kind].toLowerCase()}?`,
      message: formatDeletionWarning(canvasTitles),
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      deleteRecord(asset, onDeleted);
    }
  };
}
