import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { Database } from '../database/database';
import type { Alerts } from './alerts';
import type { Basemap } from './basemap';
import type { BillingService } from './billing';
import type { Camera } from './camera';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { Contacts } from './contacts';
import type { CrashReporter } from './crashReporter';
import type { CredentialStore } from './credentialStore';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DocumentPicker } from './documentPicker';
import type { Files } from './files';
import type { FileTransfer } from './fileTransfer';
import type { Geolocation } from './geolocation';
import type { GradientProps } from './gradient';
import type { ImageProcessor } from './imageProcessor';
import type { Lifecycle } from './lifecycle';
import type { Links } from './links';
import type { Locale } from './locale';
import type { Messaging } from './messaging';
import type { PhotoLibrary } from './photoLibrary';
import type { Share } from './share';
import type { ViewCapture } from './viewCapture';
import type { WebViewProps } from './webView';
import type { ZipArchives } from './zipArchives';

/** Everything that the app needs from the phone and the network. Only entry points construct it. */
export interface Services {
  /** Opens the one connection that the app uses. Throws when the file is unreadable. */
  openDatabase(): Database;
  /** Returns a random UUID. */
  createId(): string;
  httpClient: AxiosInstance;
  alerts: Alerts;
  basemap: Basemap;
  billing: BillingService;
  camera: Camera;
  clipboard: Clipboard;
  clock: Clock;
  connectivity: Connectivity;
  contacts: Contacts;
  crashReporter: CrashReporter;
  credentialStore: CredentialStore;
  documentPicker: DocumentPicker;
  files: Files;
  fileTransfer: FileTransfer;
  geolocation: Geolocation;
  imageProcessor: ImageProcessor;
  lifecycle: Lifecycle;
  links: Links;
  locale: Locale;
  messaging: Messaging;
  photoLibrary: PhotoLibrary;
  share: Share;
  viewCapture: ViewCapture;
  zipArchives: ZipArchives;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  Gradient: ComponentType<GradientProps>;
  WebView: ComponentType<WebViewProps>;
}
