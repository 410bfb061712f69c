import {
  parseAppMessage,
  type AppMessage,
  type PageMessage,
} from '../../src/features/map/bridge/messages';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export function postPageMessage(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function addAppMessageListener(listener: (message: AppMessage) => void): void {
  // iOS dispatches on `window` and Android on `document`, without bubbling; capturing gets both.
  window.addEventListener('message', event => listener(parseAppMessage(event.data)), {
    capture: true,
  });
}
