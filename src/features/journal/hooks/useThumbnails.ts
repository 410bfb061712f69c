import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useDatabase } from '../../../database/DatabaseContext';
import { updateCanvas } from '../../../database/repositories/canvases';
import { canvases, type Canvas } from '../../../database/schema/canvases';
import { refreshQueries } from '../../../hooks/queryClient';
import { useServices } from '../../../services/ServicesContext';
import { getCanvasImagePath } from '../../../utils/tripPaths';
import { UserFacingError } from '../../../utils/UserFacingError';
import { removeStoredFiles } from '../../media/utils/removeStoredFiles';
import { useCanvasCapture } from './useCanvasCapture';

const THUMBNAIL_WIDTH_PX = 540;

export type RefreshThumbnail = (canvas: Canvas, signal: AbortSignal) => void;

interface Thumbnails {
  /** Undefined while the screen is not focused: the system does not draw a covered screen. */
  refreshThumbnail: RefreshThumbnail | undefined;
  /** Render this before an opaque `Screen`, which hides it. */
  thumbnailView: ReactNode;
}

/** Regenerates thumbnails on request. After a failure the canvas keeps its previous thumbnail. */
export function useThumbnails(): Thumbnails {
  const services = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const { captureCanvas, captureView } = useCanvasCapture();

  async function replaceThumbnail({ id, tripId }: Canvas, signal: AbortSignal): Promise<void> {
    const thumbnailPath = getCanvasImagePath(tripId, services.createId());
    const capturedCanvas = await captureCanvas({
      canvasId: id,
      format: 'jpg',
      widthPx: THUMBNAIL_WIDTH_PX,
      outputPath: services.files.getDocumentPath(thumbnailPath),
      signal,
    });
    updateCanvas(database, id, { thumbnailPath, thumbnailRevision: capturedCanvas.revision });
    await refreshQueries(queryClient, [canvases]);
    removeStoredFiles(services, [capturedCanvas.thumbnailPath]);
  }

  const refreshThumbnail = useLatestCallback<RefreshThumbnail>((canvas, signal) => {
    replaceThumbnail(canvas, signal).catch((error: unknown) => {
      if (!signal.aborted && !(error instanceof UserFacingError)) {
        services.crashReporter.reportError(error, 'refreshThumbnail');
      }
    });
  });

  return { refreshThumbnail: isFocused ? refreshThumbnail : undefined, thumbnailView: captureView };
}
