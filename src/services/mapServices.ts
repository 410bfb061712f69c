import type { ComponentType } from 'react';
import type { Basemap } from './basemap';
import type { Clipboard } from './clipboard';
import type { Geolocation } from './geolocation';
import type { WebViewProps } from './webView';

export interface MapServices {
  basemap: Basemap;
  clipboard: Clipboard;
  geolocation: Geolocation;
  WebView: ComponentType<WebViewProps>;
}
