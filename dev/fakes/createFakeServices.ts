import { AxiosError, type AxiosInstance } from 'axios';
import type { Database } from '../../src/database/database';
import type { CredentialStore } from '../../src/services/credentialStore';
import type { Services } from '../../src/services/services';
import { createFakeAlerts, type FakeAlerts } from './fakeAlerts';
import { createFakeBasemap } from './fakeBasemap';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { fakeBundledImages, type BundledImages } from './fakeBundledImages';
import { createFakeCamera, type FakeCamera } from './fakeCamera';
import { createFakeClipboard, type FakeClipboard } from './fakeClipboard';
import type { FakeClock } from './fakeClock';
import { createFakeContacts, type FakeContacts } from './fakeContacts';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { createFakeDocumentPicker, type FakeDocumentPicker } from './fakeDocumentPicker';
import { createFakeFiles, type FakeFiles } from './fakeFiles';
import { createFakeFileTransfer } from './fakeFileTransfer';
import { createFakeGeolocation, type FakeGeolocation } from './fakeGeolocation';
import { FakeGradient } from './FakeGradient';
import { createFakeImageProcessor } from './fakeImageProcessor';
import { createFakeLifecycle, type FakeLifecycle } from './fakeLifecycle';
import { createFakeMapPage, type FakeMapPage } from './fakeMapPage';
import { createFakeMessaging, type FakeMessaging } from './fakeMessaging';
import { createFakePhotoLibrary, type FakePhotoLibrary } from './fakePhotoLibrary';
import { createFakeViewCapture, type FakeViewCapture } from './fakeViewCapture';
import { createFakeZipArchives } from './fakeZipArchives';
import {
  createFakeCrashReporter,
  createFakeCredentialStore,
  createFakeLinks,
  createFakeShare,
  type FakeCrashReporter,
  type FakeLinks,
  type FakeShare,
} from './recordingFakes';

export interface FakeServices extends Services {
  alerts: FakeAlerts;
  billing: FakeBilling;
  bundledImages: BundledImages;
  camera: FakeCamera;
  clipboard: FakeClipboard;
  clock: FakeClock;
  contacts: FakeContacts;
  crashReporter: FakeCrashReporter;
  device: FakeDevice;
  documentPicker: FakeDocumentPicker;
  files: FakeFiles;
  geolocation: FakeGeolocation;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  mapPage: FakeMapPage;
  messaging: FakeMessaging;
  photoLibrary: FakePhotoLibrary;
  share: FakeShare;
  viewCapture: FakeViewCapture;
}

export interface FakeServicesOptions {
  database: Database;
  httpClient: AxiosInstance;
  clock: FakeClock;
  device?: FakeDevice;
  files?: FakeFiles;
  credentialStore?: CredentialStore;
}

/** Returns stand-ins that run in Node and in a browser. Requests fail while the device is offline. */
export function createFakeServices({
  database,
  httpClient,
  clock,
  device = createFakeDevice(),
  files = createFakeFiles(clock),
  credentialStore = createFakeCredentialStore(),
}: FakeServicesOptions): FakeServices {
  const links = createFakeLinks();
  const mapPage = createFakeMapPage();

  httpClient.interceptors.request.use(config => {
    if (device.getState().connectionType === 'offline') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return config;
  });

  return {
    openDatabase: () => database,
    createId: () => crypto.randomUUID(),
    httpClient,
    alerts: createFakeAlerts(device, clock, links),
    basemap: createFakeBasemap(),
    billing: createFakeBilling(device, clock),
    bundledImages: fakeBundledImages,
    camera: createFakeCamera(device, files),
    clipboard: createFakeClipboard(),
    clock,
    connectivity: {
      getConnectionType: () => device.getState().connectionType,
      subscribe: device.subscribe,
    },
    contacts: createFakeContacts(device),
    crashReporter: createFakeCrashReporter(),
    credentialStore,
    device,
    documentPicker: createFakeDocumentPicker(files),
    files,
    fileTransfer: createFakeFileTransfer(httpClient, files),
    geolocation: createFakeGeolocation(device),
    imageProcessor: createFakeImageProcessor(files),
    lifecycle: createFakeLifecycle(),
    links,
    locale: {
      getFormatOptions: () => ({
        languageTag: 'en-US',
        unitSystem: 'metric',
        uses24HourClock: true,
      }),
    },
    mapPage,
    messaging: createFakeMessaging(),
    photoLibrary: createFakePhotoLibrary(files),
    share: createFakeShare(files),
    viewCapture: createFakeViewCapture(files),
    zipArchives: createFakeZipArchives(files),
    DateTimePicker: FakeDateTimePicker,
    Gradient: FakeGradient,
    WebView: mapPage.WebView,
  };
}
