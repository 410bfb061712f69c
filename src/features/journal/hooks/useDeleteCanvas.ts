import { useDialogs } from '../../../components/modals/dialogs';
import { deleteCanvas } from '../../../database/repositories/canvases';
import { canvasElements } from '../../../database/schema/canvasElements';
import { canvases, type Canvas } from '../../../database/schema/canvases';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useServices } from '../../../services/ServicesContext';
import { removeStoredFiles } from '../../media/utils/removeStoredFiles';

/** Returns a function that asks first, then deletes a canvas with its elements and its own files. */
export function useDeleteCanvas(): (canvas: Canvas, onDeleted?: () => void) => Promise<void> {
  const services = useServices();
  const { confirm } = useDialogs();
  const deleteRecords = useDatabaseMutation({
    operation: 'deleteCanvas',
    tables: [canvases, canvasElements],
    write: (transaction, canvas: Canvas) => deleteCanvas(transaction, canvas.id),
    onWritten: (_result, canvas) =>
      removeStoredFiles(services, [canvas.thumbnailPath, canvas.backgroundPath]),
  });

  return async (canvas, onDeleted) => {
    const isConfirmed = await confirm({
      type: 'danger',
      title: `Delete “${canvas.title}”?`,
      message:
        'Its writing and drawings go with it. Its photos stay in the trip. This can’t be undone.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      deleteRecords(canvas, onDeleted);
    }
  };
}
