import { useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { ProgressDialog } from '../../../components/modals/ProgressDialog';
import type { Canvas } from '../../../database/schema/canvases';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useServices } from '../../../services/ServicesContext';
import { EXPORTS_DIRECTORY } from '../../../utils/cachePaths';
import { buildFileName } from '../../../utils/fileNames';
import { useCanvasCapture } from './useCanvasCapture';

export const EXPORT_WIDTH_PX = 1440;

interface CanvasExport {
  /** Shows its own progress and failure. */
  exportCanvas(canvas: Pick<Canvas, 'id' | 'title'>): Promise<void>;
  /** Render this before an opaque `Screen`, which hides it. */
  exportView: ReactNode;
}

/** Shares a whole page as a PNG. */
export function useCanvasExport(): CanvasExport {
  const { files, share } = useServices();
  const { captureCanvas, captureView } = useCanvasCapture();
  const showErrorToast = useErrorToast();
  const [isCapturing, setIsCapturing] = useState(false);

  const exportCanvas = useLatestCallback(async function runExport(
    canvas: Pick<Canvas, 'id' | 'title'>,
  ): Promise<void> {
    const outputPath = files.getCachePath(
      `${EXPORTS_DIRECTORY}/${buildFileName(canvas.title, 'png')}`,
    );
    setIsCapturing(true);
    try {
      await captureCanvas({
        canvasId: canvas.id,
        format: 'png',
        widthPx: EXPORT_WIDTH_PX,
        outputPath,
      }).finally(() => setIsCapturing(false));
      await share.shareFile(outputPath, 'image/png');
    } catch (error) {
      showErrorToast(error, {
        operation: 'exportCanvas',
        message: 'Couldn’t export this page.',
        retry: () => runExport(canvas),
      });
    }
  });

  return {
    exportCanvas,
    exportView: (
      <>
        {captureView}
        {isCapturing && <ProgressDialog title="Preparing the image" />}
      </>
    ),
  };
}
