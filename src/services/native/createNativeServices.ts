import { randomUUID } from 'expo-crypto';
import { createHttpClient } from '../../api/httpClient';
import type { Services } from '../services';
import { createAlerts } from './alerts';
import { createBasemap } from './basemap';
import { createBilling } from './billing';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { createClock } from './clock';
import { createConnectivity } from './connectivity';
import { createContacts } from './contacts';
import { createCrashReporter } from './crashReporter';
import { credentialStore } from './credentialStore';
import { DateTimePicker } from './DateTimePicker';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { createFileTransfer } from './fileTransfer';
import { geolocation } from './geolocation';
import { Gradient } from './Gradient';
import { imageProcessor } from './imageProcessor';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { locale } from './locale';
import { messaging } from './messaging';
import { openDatabase } from './openDatabase';
import { photoLibrary } from './photoLibrary';
import { share } from './share';
import { viewCapture } from './viewCapture';
import { WebView } from './WebView';
import { zipArchives } from './zipArchives';

interface NativeServicesOptions {
  apiUrl: string;
  sentryDsn: string | undefined;
}

export function createNativeServices({ apiUrl, sentryDsn }: NativeServicesOptions): Services {
  // The crash reporter starts first, so that it sees a failure in any other adapter.
  const crashReporter = createCrashReporter(sentryDsn);
  const httpClient = createHttpClient(apiUrl);

  return {
    openDatabase,
    createId: randomUUID,
    httpClient,
    alerts: createAlerts(crashReporter),
    basemap: createBasemap(),
    billing: createBilling(httpClient, credentialStore),
    camera,
    clipboard,
    clock: createClock(lifecycle),
    connectivity: createConnectivity(),
    contacts: createContacts(),
    crashReporter,
    credentialStore,
    documentPicker,
    files,
    fileTransfer: createFileTransfer(httpClient),
    geolocation,
    imageProcessor,
    lifecycle,
    links,
    locale,
    messaging,
    photoLibrary,
    share,
    viewCapture,
    zipArchives,
    DateTimePicker,
    Gradient,
    WebView,
  };
}
