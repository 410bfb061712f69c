import type { AxiosInstance } from 'axios';
import type { Database } from '../../src/database/database';
import type { CredentialStore } from '../../src/services/credentialStore';
import type { CoreServices } from '../../src/services/services';
import type { FakeClock } from './fakeClock';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { createFakeDocumentPicker, type FakeDocumentPicker } from './fakeDocumentPicker';
import { createFakeFiles, type FakeFiles } from './fakeFiles';
import { FakeGradient } from './FakeGradient';
import { createFakeLifecycle, type FakeLifecycle } from './fakeLifecycle';
import {
  createFakeCrashReporter,
  createFakeCredentialStore,
  createFakeLinks,
  createFakeShare,
  type FakeCrashReporter,
  type FakeLinks,
  type FakeShare,
} from './recordingFakes';

export interface FakeCoreServices extends CoreServices {
  device: FakeDevice;
  clock: FakeClock;
  crashReporter: FakeCrashReporter;
  documentPicker: FakeDocumentPicker;
  files: FakeFiles;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  share: FakeShare;
}

export interface FakeServicesOptions {
  database: Database;
  httpClient: AxiosInstance;
  clock: FakeClock;
  device?: FakeDevice;
  files?: FakeFiles;
  credentialStore?: CredentialStore;
}

export function createFakeCoreServices({
  database,
  httpClient,
  clock,
  device = createFakeDevice(),
  files = createFakeFiles(clock),
  credentialStore = createFakeCredentialStore(),
}: FakeServicesOptions): FakeCoreServices {
  return {
    device,
    openDatabase: () => database,
    createId: () => crypto.randomUUID(),
    httpClient,
    clock,
    connectivity: {
      getConnectionType: () => device.getState().connectionType,
      subscribe: device.subscribe,
    },
    crashReporter: createFakeCrashReporter(),
    credentialStore,
    documentPicker: createFakeDocumentPicker(files),
    files,
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    locale: {
      getFormatOptions: () => ({
        languageTag: 'en-US',
        unitSystem: 'metric',
        uses24HourClock: true,
      }),
    },
    share: createFakeShare(files),
    DateTimePicker: FakeDateTimePicker,
    Gradient: FakeGradient,
  };
}
