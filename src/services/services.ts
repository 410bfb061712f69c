import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { Database } from '../database/database';
import type { AccountServices } from './accountServices';
import type { BackupServices } from './backupServices';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { CredentialStore } from './credentialStore';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DocumentPicker } from './documentPicker';
import type { Files } from './files';
import type { GradientProps } from './gradient';
import type { Lifecycle } from './lifecycle';
import type { Links } from './links';
import type { Locale } from './locale';
import type { MapServices } from './mapServices';
import type { MediaServices } from './mediaServices';
import type { Share } from './share';
import type { TodoServices } from './todoServices';

export interface CoreServices {
  /** Opens the one connection that the app uses. Throws when the file is unreadable. */
  openDatabase(): Database;
  /** Returns a random UUID. */
  createId(): string;
  httpClient: AxiosInstance;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  credentialStore: CredentialStore;
  documentPicker: DocumentPicker;
  files: Files;
  lifecycle: Lifecycle;
  links: Links;
  locale: Locale;
  share: Share;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  Gradient: ComponentType<GradientProps>;
}

/** Everything that the app needs from the phone and the network. Only entry points construct it. */
export type Services = CoreServices &
  AccountServices &
  BackupServices &
  MapServices &
  MediaServices &
  TodoServices;
