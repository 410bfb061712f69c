import { randomUUID } from 'expo-crypto';
import { createHttpClient } from '../../api/httpClient';
import type { CoreServices, Services } from '../services';
import { createClock } from './clock';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { createAccountServices } from './createAccountServices';
import { createBackupServices } from './createBackupServices';
import { createMapServices } from './createMapServices';
import { createMediaServices } from './createMediaServices';
import { createTodoServices } from './createTodoServices';
import { credentialStore } from './credentialStore';
import { DateTimePicker } from './DateTimePicker';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { Gradient } from './Gradient';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { locale } from './locale';
import { openDatabase } from './openDatabase';
import { share } from './share';

interface NativeServicesOptions {
  apiUrl: string;
  sentryDsn: string | undefined;
}

export function createNativeServices({ apiUrl, sentryDsn }: NativeServicesOptions): Services {
  const core: CoreServices = {
    crashReporter: createCrashReporter(sentryDsn),
    openDatabase,
    createId: randomUUID,
    httpClient: createHttpClient(apiUrl),
    clock: createClock(lifecycle),
    connectivity: createConnectivity(),
    credentialStore,
    documentPicker,
    files,
    lifecycle,
    links,
    locale,
    share,
    DateTimePicker,
    Gradient,
  };
  return {
    ...core,
    ...createAccountServices(core),
    ...createBackupServices(core),
    ...createMapServices(core),
    ...createMediaServices(core),
    ...createTodoServices(core),
  };
}
