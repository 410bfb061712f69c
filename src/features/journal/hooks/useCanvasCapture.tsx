import { useRef, useState, type ReactNode } from 'react';
import type { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useDatabase } from '../../../database/DatabaseContext';
import type { Canvas } from '../../../database/schema/canvases';
import { useServices } from '../../../services/ServicesContext';
import type { CaptureFormat } from '../../../services/viewCapture';
import { readCanvasContent, type CanvasContent } from '../canvas/canvasContent';
import { HiddenPage } from '../components/HiddenPage';
import { isBlankImage } from '../utils/blankImage';

const CANCELLATION_MESSAGE = 'the capture was aborted by its signal';

interface CaptureRequest {
  canvasId: string;
  format: CaptureFormat;
  /** The least width of the image. */
  widthPx: number;
  /** Absolute. Nothing is written there when the capture fails. */
  outputPath: string;
  signal?: AbortSignal;
}

/** Resolves with the canvas as it was captured, and so with the `revision` that the image shows. */
type CaptureCanvas = (request: CaptureRequest) => Promise<Canvas>;

interface CanvasCapture {
  captureCanvas: CaptureCanvas;
  /** Render this before an opaque `Screen`, which hides it. */
  captureView: ReactNode;
}

function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new Error(CANCELLATION_MESSAGE);
  }
}

/** Captures whole pages from the database to image files, one at a time. */
export function useCanvasCapture(): CanvasCapture {
  const database = useDatabase();
  const { createId, files, imageProcessor, viewCapture } = useServices();
  const [captureView, setCaptureView] = useState<ReactNode>(null);
  const queueRef = useRef<Promise<unknown>>(Promise.resolve());

  function mountPage(content: CanvasContent, { widthPx, signal }: CaptureRequest): Promise<View> {
    return new Promise((resolve, reject) => {
      signal?.addEventListener('abort', () => reject(new Error(CANCELLATION_MESSAGE)));
      setCaptureView(
        <HiddenPage
          key={createId()}
          content={content}
          widthPx={widthPx}
          onReady={resolve}
          onFailure={reject}
        />,
      );
    });
  }

  async function runCapture(request: CaptureRequest): Promise<Canvas> {
    const { canvasId, format, outputPath, signal } = request;
    assertNotAborted(signal);
    const content = readCanvasContent(database, canvasId);
    if (!content) {
      throw new Error(`canvas ${canvasId} does not exist`);
    }
    const temporaryPath = await mountPage(content, request)
      .then(view => viewCapture.captureView(view, format))
      .finally(() => setCaptureView(null));

    try {
      // A screen that was covered during the capture may have been drawn only in part.
      assertNotAborted(signal);
      if (await isBlankImage(await imageProcessor.decodeFile(temporaryPath))) {
        throw new Error(`the capture of canvas ${canvasId} at ${request.widthPx} px is blank`);
      }
      await files.copyFile(temporaryPath, outputPath);
      return content.canvas;
    } finally {
      await files.remove(temporaryPath);
    }
  }

  const captureCanvas = useLatestCallback<CaptureCanvas>(request => {
    const capture = queueRef.current.then(() => runCapture(request));
    // The caller receives the failure; the queue continues after it.
    queueRef.current = capture.catch(() => {});
    return capture;
  });

  return { captureCanvas, captureView };
}
