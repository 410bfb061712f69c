import type { FakeCoreServices } from './createFakeCoreServices';

export type FakeMediaServices = object;

export function createFakeMediaServices(_core: FakeCoreServices): FakeMediaServices {
  return {};
}
