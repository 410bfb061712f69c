import { useImperativeHandle, useMemo, useRef, type ReactNode } from 'react';
import { WebView as NativeWebView } from 'react-native-webview';
import type { WebViewProps } from '../webView';

/** Gives the page an origin, which its workers need. The `.invalid` domain never resolves. */
const PAGE_URL = 'https://page.ridgenote.invalid/';

/** The library hands a URL outside this list to the browser, so every URL must match. */
const ORIGIN_WHITELIST = ['*'];

export function WebView({ ref, html, onMessage, onProcessGone }: WebViewProps): ReactNode {
  const nativeRef = useRef<NativeWebView>(null);
  const source = useMemo(() => ({ html, baseUrl: PAGE_URL }), [html]);

  useImperativeHandle(
    ref,
    () => ({ postMessage: message => nativeRef.current?.postMessage(message) }),
    [],
  );

  return (
    <NativeWebView
      ref={nativeRef}
      source={source}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={request => request.url === PAGE_URL}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onRenderProcessGone={() => onProcessGone()}
      onContentProcessDidTerminate={() => onProcessGone()}
      automaticallyAdjustContentInsets={false}
      overScrollMode="never"
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      textInteractionEnabled={false}
      // Android would otherwise scale the page's text, but not its boxes, by the system's text size.
      textZoom={100}
    />
  );
}
