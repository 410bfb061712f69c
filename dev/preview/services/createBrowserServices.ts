import { connectBillingToDevServer } from '../../fakes/connectBillingToDevServer';
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from '../../fakes/createFakeServices';
import { createPickedDocument } from '../../fakes/fakeDocumentPicker';
import { logHandoff } from '../panel/handoffLog';
import { browserBasemap } from './browserBasemap';
import { createBrowserCamera } from './browserCamera';
import { chooseBrowserFile, createObjectUrlResolver, downloadFile } from './browserFiles';
import { browserBundledImages, createBrowserImageProcessor } from './browserImageProcessor';
import { createBrowserMessaging } from './browserMessaging';
import { createBrowserPhotoLibrary } from './browserPhotoLibrary';
import { createBrowserViewCapture } from './browserViewCapture';
import { IframeWebView } from './IframeWebView';

/** Returns the fakes, connected to the browser where it has an equivalent of the phone's feature. */
export function createBrowserServices(options: FakeServicesOptions): FakeServices {
  const services = createFakeServices(options);
  const { crashReporter, documentPicker, files, links, share } = services;

  files.getUri = createObjectUrlResolver(files);
  share.shareFile = async path => downloadFile(files, path);
  crashReporter.reportError = (error, operation) => console.error(operation, error);
  documentPicker.pickDocument = async () => {
    const file = await chooseBrowserFile();
    return file && createPickedDocument(files, file.name, new Uint8Array(await file.arrayBuffer()));
  };
  links.openUrl = async url => {
    links.openedUrls.push(url);
    logHandoff(url);
  };
  links.openAppSettings = () => links.openUrl('app-settings:');

  connectBillingToDevServer(services);

  return Object.assign(services, {
    basemap: browserBasemap,
    bundledImages: browserBundledImages,
    camera: createBrowserCamera(services),
    imageProcessor: createBrowserImageProcessor(files),
    messaging: createBrowserMessaging(),
    photoLibrary: createBrowserPhotoLibrary(files),
    viewCapture: createBrowserViewCapture(files),
    WebView: IframeWebView,
  });
}
