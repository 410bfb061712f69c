import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useDialogs } from '../../../../../components/modals/dialogs';
import { ProgressDialog } from '../../../../../components/modals/ProgressDialog';
import { updateCanvas } from '../../../../../database/repositories/canvases';
import { canvases, type Canvas } from '../../../../../database/schema/canvases';
import { useDatabaseMutation } from '../../../../../hooks/useDatabaseMutation';
import { useErrorToast } from '../../../../../hooks/useErrorToast';
import { useServices } from '../../../../../services/ServicesContext';
import { getCanvasImagePath } from '../../../../../utils/tripPaths';
import { useCanvasCapture } from '../../../hooks/useCanvasCapture';
import { EXPORT_WIDTH_PX } from '../../../hooks/useCanvasExport';
import type { Editor } from '../state/editor';
import { useUpdatePage } from './useUpdatePage';

/** A plain background, or the Moments canvas to flatten. */
export type BackgroundChoice = 'none' | 'nightSky' | Canvas;

interface Background {
  selectBackground(choice: BackgroundChoice): void;
  /** Render this before an opaque `Screen`, which hides it. */
  flatteningView: ReactNode;
}

/** Sets the canvas's background and, on opening, offers to refresh one whose source has changed. */
export function useBackground(editor: Editor, momentsCanvases: readonly Canvas[]): Background {
  const { canvas, isReadOnly, store } = editor;
  const { createId, files } = useServices();
  const { confirm } = useDialogs();
  const { captureCanvas, captureView } = useCanvasCapture();
  const showErrorToast = useErrorToast();
  const updatePage = useUpdatePage(canvas);
  const [isFlattening, setIsFlattening] = useState(false);
  const declineRefresh = useDatabaseMutation({
    operation: 'declineBackgroundRefresh',
    tables: [canvases],
    write: (transaction, source: Canvas) =>
      updateCanvas(transaction, canvas.id, { backgroundRevision: source.revision }),
  });

  /** An ink that was chosen for the previous background may be invisible on the new one. */
  function resetToolStyles(): void {
    store.setState({ toolStyles: {} });
  }

  async function flattenSource(sourceId: string): Promise<void> {
    const backgroundPath = getCanvasImagePath(canvas.tripId, createId());
    const outputPath = files.getDocumentPath(backgroundPath);
    setIsFlattening(true);
    try {
      const { revision } = await captureCanvas({
        canvasId: sourceId,
        format: 'jpg',
        // In an export, the background is then as sharp as the shapes on it.
        widthPx: EXPORT_WIDTH_PX,
        outputPath,
      });
      updatePage(
        {
          backgroundType: 'canvas',
          backgroundCanvasId: sourceId,
          backgroundPath,
          backgroundRevision: revision,
        },
        resetToolStyles,
      );
    } catch (error) {
      showErrorToast(error, {
        operation: 'flattenBackground',
        message: 'Couldn’t use that page as the background.',
        retry: () => flattenSource(sourceId),
      });
    } finally {
      setIsFlattening(false);
    }
  }

  function selectBackground(choice: BackgroundChoice): void {
    if (typeof choice === 'string') {
      updatePage(
        {
          backgroundType: choice,
          backgroundCanvasId: null,
          backgroundPath: null,
          backgroundRevision: null,
        },
        resetToolStyles,
      );
    } else {
      flattenSource(choice.id);
    }
  }

  const offerRefresh = useEffectEvent(async () => {
    const source = momentsCanvases.find(({ id }) => id === canvas.backgroundCanvasId);
    if (isReadOnly || !source || source.revision === canvas.backgroundRevision) {
      return;
    }
    const isConfirmed = await confirm({
      type: 'info',
      title: 'Refresh background?',
      message: `“${source.title}” has changed since you picked it. Your shapes stay where they are.`,
      confirmLabel: 'Refresh',
      cancelLabel: 'Keep as it is',
    });
    if (isConfirmed) {
      await flattenSource(source.id);
    } else {
      declineRefresh(source);
    }
  });
  useEffect(() => {
    offerRefresh();
  }, []);

  return {
    selectBackground,
    flatteningView: (
      <>
        {captureView}
        {isFlattening && <ProgressDialog title="Preparing the background" />}
      </>
    ),
  };
}
