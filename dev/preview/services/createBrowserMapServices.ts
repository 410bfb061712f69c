import type { Services } from '../../../src/services/services';
import type { FakeServices } from '../../fakes/createFakeServices';
import { browserBasemap } from './browserBasemap';
import { IframeWebView } from './IframeWebView';

/** Returns the stand-ins that need a browser; they replace those in `fakes`. */
export function createBrowserMapServices(_fakes: FakeServices): Partial<Services> {
  return { basemap: browserBasemap, WebView: IframeWebView };
}
