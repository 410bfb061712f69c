import { showToast } from '../../../components/common/toasts';
import { hasLinedPanel, insertCanvasCopy } from '../../../database/repositories/canvasLibrary';
import { canvasElements } from '../../../database/schema/canvasElements';
import { canvases, type Canvas } from '../../../database/schema/canvases';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useServices } from '../../../services/ServicesContext';
import { getCanvasImagePath } from '../../../utils/tripPaths';
import { useLimitedMutation } from '../../subscription/hooks/useLimitedMutation';
import { assertNewCanvasAllowed } from '../utils/canvasLimits';
import { buildCopyTitle } from '../utils/pageDetailsForm';

interface CopyInput {
  source: Canvas;
  backgroundPath: string | null;
}

export function useDuplicateCanvas(): (source: Canvas) => Promise<void> {
  const { clock, createId, files } = useServices();
  const showErrorToast = useErrorToast();
  const insertCopy = useLimitedMutation({
    operation: 'duplicateCanvas',
    tables: [canvases, canvasElements],
    write(transaction, { source, backgroundPath }: CopyInput, guard) {
      assertNewCanvasAllowed(transaction, guard, source.tripId);
      if (hasLinedPanel(transaction, source.id)) {
        guard.assertLimitLifted('linedPanels');
      }
      const now = clock.getNow();
      insertCanvasCopy(transaction, source.id, {
        ...source,
        id: createId(),
        title: buildCopyTitle(source.title),
        backgroundPath,
        thumbnailPath: null,
        thumbnailRevision: null,
        createdAt: now,
        updatedAt: now,
      });
    },
    onWritten: () => showToast({ type: 'success', message: 'Page duplicated' }),
  });

  /** Each canvas owns its files, so that deleting one cannot break another. */
  async function copyBackground({ tripId, backgroundPath }: Canvas): Promise<string | null> {
    if (backgroundPath === null) {
      return null;
    }
    const copyPath = getCanvasImagePath(tripId, createId());
    await files.copyFile(files.getDocumentPath(backgroundPath), files.getDocumentPath(copyPath));
    return copyPath;
  }

  return async function duplicateCanvas(source): Promise<void> {
    try {
      insertCopy({ source, backgroundPath: await copyBackground(source) });
    } catch (error) {
      showErrorToast(error, {
        operation: 'copyCanvasBackground',
        message: 'Couldn’t duplicate this page.',
        retry: () => duplicateCanvas(source),
      });
    }
  };
}
