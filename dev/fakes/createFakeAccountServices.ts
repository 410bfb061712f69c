import type { FakeCoreServices } from './createFakeCoreServices';

export type FakeAccountServices = object;

export function createFakeAccountServices(_core: FakeCoreServices): FakeAccountServices {
  return {};
}
