import { AxiosError } from 'axios';
import { createFakeAccountServices, type FakeAccountServices } from './createFakeAccountServices';
import { createFakeBackupServices, type FakeBackupServices } from './createFakeBackupServices';
import { createFakeMapServices, type FakeMapServices } from './createFakeMapServices';
import { createFakeMediaServices, type FakeMediaServices } from './createFakeMediaServices';
import { createFakeTodoServices, type FakeTodoServices } from './createFakeTodoServices';
import {
  createFakeCoreServices,
  type FakeCoreServices,
  type FakeServicesOptions,
} from './createFakeCoreServices';

export type FakeServices = FakeCoreServices &
  FakeAccountServices &
  FakeBackupServices &
  FakeMapServices &
  FakeMediaServices &
  FakeTodoServices;

/** Returns stand-ins that run in Node and in a browser. Requests fail while the device is offline. */
export function createFakeServices(options: FakeServicesOptions): FakeServices {
  const core = createFakeCoreServices(options);
  core.httpClient.interceptors.request.use(config => {
    if (core.connectivity.getConnectionType() === 'offline') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return config;
  });
  return {
    ...core,
    ...createFakeAccountServices(core),
    ...createFakeBackupServices(core),
    ...createFakeMapServices(core),
    ...createFakeMediaServices(core),
    ...createFakeTodoServices(core),
  };
}
