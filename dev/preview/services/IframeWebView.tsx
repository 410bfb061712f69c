import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { parsePageMessage } from '../../../src/features/map/bridge/messages';
import type { WebViewProps } from '../../../src/services/webView';

/** Defines what react-native-webview injects on a phone. */
const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: message => parent.postMessage(message, '*') };</script>`;

const IFRAME_STYLE: CSSProperties = { width: '100%', height: '100%', border: 0 };

export function IframeWebView({ ref, html, onMessage }: WebViewProps): ReactNode {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [isRendered, setIsRendered] = useState(false);
  const source = useMemo(() => html.replace('</head>', `${BRIDGE_SCRIPT}</head>`), [html]);

  useImperativeHandle(ref, () => ({
    postMessage: message => iframeRef.current?.contentWindow?.postMessage(message, '*'),
  }));

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source !== iframeRef.current?.contentWindow) {
        return;
      }
      onMessage(event.data);
      if (parsePageMessage(event.data).type === 'rendered') {
        setIsRendered(true);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframeRef}
      title="Map"
      srcDoc={source}
      data-testid={isRendered ? 'rendered-map' : 'story-pending'}
      style={IFRAME_STYLE}
    />
  );
}
