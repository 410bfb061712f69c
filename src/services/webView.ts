import type { Ref } from 'react';

export interface WebViewHandle {
  /** Dispatches a `message` event in the page. */
  postMessage(message: string): void;
}

/** Fills its parent with one self-contained page, which can navigate nowhere. */
export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  html: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage(message: string): void;
  /** The system ended the page's process. The view stays blank until it is mounted again. */
  onProcessGone(): void;
}
