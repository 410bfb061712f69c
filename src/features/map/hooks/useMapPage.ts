import { fromByteArray } from 'base64-js';
import { useCallback, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { readTileRange } from '../../../api/tiles';
import { useServices } from '../../../services/ServicesContext';
import type { WebViewHandle, WebViewProps } from '../../../services/webView';
import type { Coordinates } from '../../../utils/geodesy';
import { UserFacingError } from '../../../utils/UserFacingError';
import {
  parsePageMessage,
  type AppMessage,
  type MapSelection,
  type MapSnapshot,
  type PageMessage,
} from '../bridge/messages';
import { createPendingRequests } from '../bridge/pendingRequests';

/** A page whose process ends during a capture never responds. */
const SNAPSHOT_TIMEOUT_MS = 30_000;

type RangeRequest = Extract<PageMessage, { type: 'readRange' }>;

interface MapPageListeners {
  onSelect(selection: MapSelection | null): void;
  onMove(center: Coordinates): void;
  /** A request for detail tiles failed. */
  onTileError(): void;
}

/** The app's end of the bridge to one map page. */
export interface MapPage {
  /** From `drawing` on, the page accepts messages. */
  status: 'loading' | 'drawing' | 'rendered' | 'failed';
  /** The WebView's key. It changes when the page must be loaded again. */
  mountKey: number;
  webViewProps: Omit<WebViewProps, 'html'>;
  sendMessage(message: AppMessage): void;
  captureSnapshot(): Promise<MapSnapshot>;
  reloadPage(): void;
}

export function useMapPage({ onSelect, onMove, onTileError }: MapPageListeners): MapPage {
  const { basemap, crashReporter, httpClient } = useServices();
  const webViewRef = useRef<WebViewHandle>(null);
  const [status, setStatus] = useState<MapPage['status']>('loading');
  const [mountKey, setMountKey] = useState(0);
  const [snapshotRequests] = useState(createPendingRequests<MapSnapshot>);

  const sendMessage = useCallback(
    (message: AppMessage) => webViewRef.current?.postMessage(JSON.stringify(message)),
    [],
  );

  const reloadPage = useCallback(() => {
    setStatus('loading');
    setMountKey(key => key + 1);
  }, []);

  async function captureSnapshot(): Promise<MapSnapshot> {
    if (status === 'loading' || status === 'failed') {
      throw new UserFacingError('The map hasn’t loaded yet.');
    }
    return snapshotRequests.sendRequest(
      requestId => sendMessage({ type: 'captureSnapshot', requestId }),
      SNAPSHOT_TIMEOUT_MS,
    );
  }

  async function readRange({ archive, offset, length }: RangeRequest): Promise<string | null> {
    try {
      return archive.origin === 'bundle'
        ? await basemap.readRange(archive.name, offset, length)
        : fromByteArray(await readTileRange(httpClient, archive.name, offset, length));
    } catch (error) {
      if (archive.origin === 'bundle') {
        crashReporter.reportError(error, 'readBasemap');
      } else {
        onTileError();
      }
      return null;
    }
  }

  async function answerRangeRequest(request: RangeRequest): Promise<void> {
    // A page that is loaded during the read reuses request ids, so the answer goes to the one that asked.
    const webView = webViewRef.current;
    const response: AppMessage = {
      type: 'rangeRead',
      requestId: request.requestId,
      base64: await readRange(request),
    };
    webView?.postMessage(JSON.stringify(response));
  }

  function handleMessage(message: PageMessage): void {
    switch (message.type) {
      case 'ready':
        setStatus('drawing');
        break;
      case 'rendered':
        setStatus('rendered');
        break;
      case 'failed':
        crashReporter.reportError(new Error(message.reason), 'loadMapPage');
        setStatus('failed');
        break;
      case 'moved':
        onMove(message.center);
        break;
      case 'selected':
        onSelect(message.selection);
        break;
      case 'snapshotCaptured':
        snapshotRequests.resolveRequest(message.requestId, message.snapshot);
        break;
      case 'readRange':
        answerRangeRequest(message);
        break;
    }
  }

  const onMessage = useLatestCallback((json: string) => {
    try {
      handleMessage(parsePageMessage(json));
    } catch (error) {
      crashReporter.reportError(error, 'receiveMapMessage');
    }
  });

  return {
    status,
    mountKey,
    webViewProps: { ref: webViewRef, onMessage, onProcessGone: reloadPage },
    sendMessage,
    captureSnapshot,
    reloadPage,
  };
}
