import type { FakeCoreServices } from './createFakeCoreServices';

export type FakeBackupServices = object;

export function createFakeBackupServices(_core: FakeCoreServices): FakeBackupServices {
  return {};
}
